import type { FormikValues } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';

import { ChoiceGroup } from '../ChoiceGroup';
import type { Option } from '../option';
import { SegmentedControl } from '../SegmentedControl';
import { OptionSheet } from '../sheets/OptionSheet';
import { Text } from '../Text';
import { bindText, getFieldError, type BindingProps } from './binding';
import { Field, FieldMessage, type FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Switch } from './Switch';
import { TextField, type TextFieldProps } from './TextField';

type LabelProps = Omit<FieldProps, 'error'>;
type BoundTextProps<Values extends FormikValues> = BindingProps<Values> & TextFieldProps;

type BoundChoiceProps<Values extends FormikValues, Name extends keyof Values> = LabelProps &
  BindingProps<Values, Name> & { options: readonly Option<Values[Name]>[] };

export function FormTextField<Values extends FormikValues>({
  form,
  name,
  ...props
}: BoundTextProps<Values>) {
  return <TextField {...bindText({ form, name })} {...props} />;
}

const NUMBER_KEYBOARDS = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // iOS's numeric pads have no minus sign. Android shows its full keyboard for this type.
  signed: 'numbers-and-punctuation',
} as const;

export function FormNumberField<Values extends FormikValues>({
  kind = 'integer',
  ...props
}: BoundTextProps<Values> & { kind?: keyof typeof NUMBER_KEYBOARDS }) {
  return (
    <FormTextField
      keyboardType={NUMBER_KEYBOARDS[kind]}
      autoCorrect={false}
      maxLength={20}
      {...props}
    />
  );
}

export function FormAmountField<Values extends FormikValues>({
  currency,
  ...props
}: BoundTextProps<Values> & { currency: string }) {
  return <FormNumberField kind="decimal" suffix={currency} {...props} />;
}

export function FormSwitchField<Values extends FormikValues>({
  form,
  name,
  label,
  hint,
}: BindingProps<Values> & LabelProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{label}</Text>
        <FieldMessage label={label} hint={hint} error={getFieldError({ form, name })} />
      </View>
      <Switch
        label={label}
        value={Boolean(form.values[name])}

        onChange={(value) => void form.setFieldValue(name, value)}
      />
    </View>
  );
}

/** Shows every option: as `segments` for two or three short ones, otherwise as `buttons`. */
export function FormChoiceField<Values extends FormikValues, Name extends keyof Values>({
  form,
  name,
  options,
  variant = 'segments',
  ...field
}: BoundChoiceProps<Values, Name> & { variant?: 'segments' | 'buttons' }) {
  const control = {
    options,
    value: form.values[name],
    onChange: (value: Values[Name]) => void form.setFieldValue(name, value),
    accessibilityLabel: field.label,
  };
  return (
    <Field {...field} error={getFieldError({ form, name })}>
      {variant === 'segments' ? (
        <SegmentedControl role="radio" {...control} />
      ) : (
        <ChoiceGroup {...control} />
      )}
    </Field>
  );
}

/** Shows the chosen option, and opens a sheet with all of them. */
export function FormSelectField<Values extends FormikValues, Name extends keyof Values>({
  form,
  name,
  options,
  ...field
}: BoundChoiceProps<Values, Name>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === form.values[name]);
  return (
    <PickerField
      {...field}
      error={getFieldError({ form, name })}
      valueText={selectedOption?.label}
      onPress={() => setIsOpen(true)}
    >
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        options={options}
        value={form.values[name]}
        onSelect={(value) => void form.setFieldValue(name, value)}
      />
    </PickerField>
  );
}

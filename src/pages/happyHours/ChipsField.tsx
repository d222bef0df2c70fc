import { Chip, ChipRow } from '../../components/Chip';
import { Field, type FieldProps } from '../../components/form/Field';
import type { Option } from '../../components/option';

interface ChipsFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** A choice of any number of options. */
export function ChipsField<Value>({ options, values, onChange, ...field }: ChipsFieldProps<Value>) {
  return (
    <Field {...field}>
      <ChipRow>
        {options.map(({ value, label }) => {
          const isSelected = values.includes(value);
          return (
            <Chip
              key={String(value)}
              label={label}
              selected={isSelected}
              onSurface
              onPress={() =>
                onChange(
                  isSelected ? values.filter((other) => other !== value) : [...values, value],
                )
              }
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps, PropsWithChildren {
  /** The current choice in words. */
  valueText: string | undefined;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that shows a choice and opens a picker. `children` appear below it. */
export function PickerField({ valueText, leading, onPress, children, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('choose');
  return (
    <Field {...field}>
      <PressableScale
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        className={`min-h-[54px] flex-row items-center gap-2.5 rounded-field border-2 bg-field px-3 py-1 ${field.error ? 'border-danger' : 'border-field'}`}
      >
        {leading}
        <Text color={valueText ? 'text' : 'textSecondary'} className="flex-1">
          {text}
        </Text>
        <Icon icon={ArrowDown2} size={16} color="textSecondary" />
      </PressableScale>
      {children}
    </Field>
  );
}

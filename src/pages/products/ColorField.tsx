import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/form/Field';
import { GlassIcon } from '../../components/GlassIcon';
import { PressableScale } from '../../components/PressableScale';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { BeerColor } from '../../theme/colors';
import { PRODUCT_COLORS } from './useProductForm';

interface ColorFieldProps {
  value: BeerColor;
  onChange: (color: BeerColor) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps) {
  const { t } = useTranslation('products');
  const columnWidth = useIsNarrowWindow() ? 'w-1/3' : 'flex-1';

  return (
    <Field label={`${t('form.color')}: ${t(`colors.${value}`)}`}>
      <View role="radiogroup" aria-label={t('form.color')} className="-m-0.5 flex-row flex-wrap">
        {PRODUCT_COLORS.map((color) => (
          <PressableScale
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className={`p-0.5 ${columnWidth}`}
          >
            <View
              className={`h-12 items-center justify-center rounded-field border-2 ${color === value ? 'border-accent bg-accent-soft' : 'border-field bg-field'}`}
            >
              <GlassIcon color={color} size={28} />
            </View>
          </PressableScale>
        ))}
      </View>
    </Field>
  );
}

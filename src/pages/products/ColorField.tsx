import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/form/Field';
import { GlassIcon } from '../../components/GlassIcon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import type { BeerColor } from '../../theme/colors';
import { PRODUCT_COLORS } from './useProductForm';

interface ColorFieldProps {
  value: BeerColor;
  onChange: (color: BeerColor) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps) {
  const { t } = useTranslation('products');
  return (
    <Field label={t('form.color')}>
      <View role="radiogroup" aria-label={t('form.color')}>
        <TileGrid columnCount={3}>
          {PRODUCT_COLORS.map((color) => (
            <PressableScale
              key={color}
              role="radio"
              aria-label={t(`colors.${color}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              className={`items-center gap-1 rounded-field border-2 py-2 ${color === value ? 'border-accent bg-accent-soft' : 'border-field bg-field'}`}
            >
              <GlassIcon color={color} size={28} />
              <Text variant="label">{t(`colors.${color}`)}</Text>
            </PressableScale>
          ))}
        </TileGrid>
      </View>
    </Field>
  );
}

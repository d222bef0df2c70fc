import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlassIcon } from '../../components/GlassIcon';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { abvRule } from '../../domain/fieldRules';
import { useFormat } from '../../hooks/useFormat';
import type { ProductValues } from './useProductForm';

/** The product as guests will see it, following the form as it is filled in. */
export function ProductPreview({ values }: { values: ProductValues }) {
  const { t } = useTranslation('products');
  const format = useFormat();
  const abvText = abvRule.isValidSync(values.abv) && format.abv(abvRule.cast(values.abv));
  const description = [values.style.trim(), abvText].filter(Boolean).join(' · ');

  return (
    <View className="flex-row items-center gap-3">
      <IconSquare tone="neutral" size={84}>
        <GlassIcon color={values.color} size={64} />
      </IconSquare>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {values.name.trim() || t('form.createTitle')}
        </Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </View>
  );
}

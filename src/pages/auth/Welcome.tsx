import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';

function getDayPeriod(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Welcome() {
  const { t } = useTranslation('auth');
  return (
    <View className="gap-7 pb-3">
      <View className="flex-row items-center gap-3.5">
        <Logo size={84} />
        <View className="flex-1">
          <Text variant="amount">{t('brand.name')}</Text>
          <Text
            variant="label"
            color="accentText"
            maxFontSizeMultiplier={1}
            style={{ letterSpacing: 1.2, textTransform: 'uppercase' }}
          >
            {t('brand.descriptor')}
          </Text>
        </View>
      </View>
      <View className="gap-1">
        <Text variant="title" role="heading">
          {t(`greetings.${getDayPeriod(new Date().getHours())}`)}
        </Text>
        <Text color="textSecondary">{t('signIn.tagline')}</Text>
      </View>
    </View>
  );
}

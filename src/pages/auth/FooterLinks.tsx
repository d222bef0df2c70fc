import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getLanguage } from '../../i18n/i18n';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { languageSelected } from '../../redux/preferencesSlice';
import { useAppDispatch } from '../../redux/store';

function FooterLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <PressableScale onPress={onPress} className="min-h-11 justify-center px-2.5">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </PressableScale>
  );
}

export function FooterLinks() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const otherLanguage = getLanguage() === 'en' ? 'ro' : 'en';

  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <FooterLink label={t('signIn.privacy')} onPress={() => navigation.navigate('Privacy')} />
      <Text variant="secondary" aria-hidden>
        ·
      </Text>
      <FooterLink
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => dispatch(languageSelected(otherLanguage))}
      />
    </View>
  );
}

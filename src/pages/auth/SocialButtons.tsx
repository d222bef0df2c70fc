import Apple from 'iconsax-react-nativejs/dist/esm/Apple';
import Google from 'iconsax-react-nativejs/dist/esm/Google';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { IconComponent } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { SocialProvider } from '../../device/types';
import { useSocialSignIn } from './useSocialSignIn';

const PROVIDER_ICONS: Record<SocialProvider, IconComponent> = {
  apple: (props) => <Apple {...props} variant="Bold" />,
  google: (props) => <Google {...props} variant="Bold" />,
};

export function SocialButtons() {
  const { t } = useTranslation('auth');
  const { providers, signIn, pendingProvider, errorMessage } = useSocialSignIn();
  if (providers.length === 0) return null;

  return (
    <View className="gap-2.5">
      <Text color="textSecondary" className="py-2 text-center">
        {t('signIn.or')}
      </Text>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {providers.map((config) => (
        <Button
          key={config.provider}
          write
          variant="surface"
          icon={PROVIDER_ICONS[config.provider]}
          label={t(`signIn.providers.${config.provider}`)}
          loading={pendingProvider === config.provider}
          disabled={pendingProvider !== undefined}
          onPress={() => signIn(config)}
        />
      ))}
    </View>
  );
}

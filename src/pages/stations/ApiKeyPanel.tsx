import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import CopySuccess from 'iconsax-react-nativejs/dist/esm/CopySuccess';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useFeedback } from '../../hooks/useFeedback';

/** A monospaced key is easier to type into a controller by hand. */
const KEY_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export function ApiKeyPanel({ apiKey }: { apiKey: string }) {
  const { t } = useTranslation('stations');
  const device = useDevice();
  const { showSuccess, showError } = useFeedback();
  const [isCopied, setIsCopied] = useState(false);

  async function copyKey() {
    await device.copyText(apiKey);
    setIsCopied(true);
    showSuccess(t('key.copied'));
  }

  return (
    <>
      <Text color="textSecondary">{t('key.message')}</Text>
      <View className="rounded-field bg-field p-4">
        <Text selectable className="text-center" style={KEY_STYLE}>
          {apiKey}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon={isCopied ? CopySuccess : Copy}
        label={t('key.copy')}
        onPress={() => copyKey().catch(showError)}
      />
      <Notice message={t('key.warning')} />
    </>
  );
}

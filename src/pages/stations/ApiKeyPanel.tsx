import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import CopySuccess from 'iconsax-react-nativejs/dist/esm/CopySuccess';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useFeedback } from '../../hooks/useFeedback';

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
        <Text variant="section" tabular selectable className="text-center">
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

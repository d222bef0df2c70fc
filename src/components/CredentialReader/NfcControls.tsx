import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { EmptyState } from '../states/EmptyState';
import type { NfcReader } from './useNfcReader';

export function NfcPrompt() {
  const { t } = useTranslation(['device', 'common']);
  const { nfc } = useDevice();
  useAnnouncement(t('nfc.prompt'));
  return (
    <EmptyState icon={Wifi} title={t('nfc.promptTitle')} message={t('nfc.prompt')}>
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={nfc.cancelRead} />
    </EmptyState>
  );
}

export function NfcControls({ reader, disabled }: { reader: NfcReader; disabled: boolean }) {
  const { t } = useTranslation('device');
  const { nfc } = useDevice();

  switch (reader.status) {
    case null:
      return null;
    case 'unsupported':
      return <Notice tone="neutral" icon={Wifi} message={t('nfc.unsupported')} />;
    case 'disabled':
      return (
        <>
          <Notice icon={Wifi} message={t('nfc.disabled')} />
          <Button label={t('nfc.openSettings')} variant="surface" onPress={nfc.openSettings} />
        </>
      );
    case 'ready':
      return (
        <>
          <Button
            label={t('nfc.read')}
            icon={Wifi}
            variant="surface"
            disabled={disabled}
            onPress={reader.startRead}
          />
          {reader.readState === 'cancelled' && (
            <Notice tone="neutral" message={t('nfc.cancelled')} />
          )}
          {reader.readState === 'failed' && <Notice tone="danger" message={t('nfc.failed')} />}
        </>
      );
  }
}

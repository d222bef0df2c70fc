import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '../../components/list/ListRow';
import { useDevice } from '../../device/DeviceContext';
import { toCalendarDate } from '../../domain/dates';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { fetchAccountExport } from '../../services/account';

export function ExportRow() {
  const { t } = useTranslation(['account', 'common']);
  const device = useDevice();
  const isOnline = useIsOnline();
  const { showError } = useFeedback();

  async function shareExport() {
    const accountExport = await fetchAccountExport();
    await device.files.shareText({
      fileName: `halba-${toCalendarDate(accountExport.exportedAt)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(accountExport, null, 2),
    });
  }

  const { handlePress, isPending } = useAsyncPress(() => shareExport().catch(showError));

  return (
    <ListRow
      icon={DocumentDownload}
      title={t('settings.export')}
      subtitle={isOnline ? t('settings.exportDescription') : t('common:offline.title')}
      trailing={
        isPending && <ActivityIndicator size={18} accessibilityLabel={t('common:loading')} />
      }
      disabled={isPending || !isOnline}
      onPress={handlePress}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import Export from 'iconsax-react-nativejs/dist/esm/Export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/list/RowGroup';
import { Notice } from '../../components/Notice';
import { OptionRows } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useDevice } from '../../device/DeviceContext';
import type { DateRange } from '../../domain/dateRange';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { getLanguage, type Language } from '../../i18n/i18n';
import { createTransactionsSource } from '../../services/reports';

interface ExportSheetProps {
  visible: boolean;
  onClose: () => void;
  range: DateRange;
}

const LOCALES = ['en', 'ro'] as const;

export function ExportSheet({ visible, onClose, range }: ExportSheetProps) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { files } = useDevice();
  const { venue } = useMembership();
  const [chosenLocale, setChosenLocale] = useState<Language>();
  const locale = chosenLocale ?? getLanguage();
  const share = useMutation({
    mutationFn: async () =>
      files.shareDownload({
        fileName: `halba-${range.from}-${range.to}.csv`,
        mimeType: 'text/csv',
        ...(await createTransactionsSource(venue.id, range, locale)),
      }),
    onSuccess: onClose,
    meta: { skipInvalidation: true },
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={share.reset}
      title={t('export.title')}
      subtitle={t('export.subtitle', { period: format.dateRange(range) })}
      footer={
        <Button
          write
          icon={Export}
          label={t('export.submit')}
          loading={share.isPending}
          onPress={() => share.mutate()}
        />
      }
    >
      <RowGroup onSurface>
        <OptionRows
          options={LOCALES.map((value) => ({
            value,
            label: t(`export.formats.${value}.label`),
            description: t(`export.formats.${value}.description`),
          }))}
          value={locale}
          onSelect={setChosenLocale}
        />
      </RowGroup>
      {share.isError && (
        <Notice
          tone="danger"
          message={share.error instanceof ApiError ? share.error.message : t('export.failed')}
        />
      )}
    </Sheet>
  );
}

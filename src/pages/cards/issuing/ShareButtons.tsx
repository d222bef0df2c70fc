import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../device/DeviceContext';
import { useMembership } from '../../../hooks/useMembership';
import { getLanguage } from '../../../i18n/i18n';
import type { IssuedCardBatch } from '../../../services/cards';
import { buildCardsCsv } from './cardsCsv';
import { buildLabelsHtml } from './labelsHtml';

interface ShareButtonsProps {
  getBatch: () => IssuedCardBatch | Promise<IssuedCardBatch>;
  /** `getBatch` needs the server. */
  write?: boolean;
}

/** Shares a batch as printable labels or as a spreadsheet. */
export function ShareButtons({ getBatch, write }: ShareButtonsProps) {
  const { t } = useTranslation('cards');
  const { files } = useDevice();
  const venueName = useMembership().venue.name;
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sharePdf(baseName: string, cardNumbers: string[]) {
    const html = await buildLabelsHtml({
      cardNumbers,
      venueName,
      caption: t('share.labelCaption'),
    });
    await files.sharePdf({ fileName: `${baseName}.pdf`, html });
  }

  async function shareCsv(baseName: string, cardNumbers: string[]) {
    const content = buildCardsCsv({
      cardNumbers,
      venueName,
      headings: [t('share.numberColumn'), t('share.venueColumn')],
      // Excel splits on the list separator of the computer's region.
      delimiter: getLanguage() === 'ro' ? ';' : ',',
    });
    await files.shareText({ fileName: `${baseName}.csv`, mimeType: 'text/csv', content });
  }

  async function shareBatch(shareFile: typeof sharePdf) {
    setErrorMessage(undefined);
    try {
      const { id, items } = await getBatch();
      const cardNumbers = items.map((card) => card.number);
      await shareFile(`halba-cards-${id.slice(-6)}`, cardNumbers);
    } catch (error) {
      setErrorMessage(error instanceof ApiError ? error.message : t('share.failed'));
    }
  }

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        write={write}
        icon={Printer}
        label={t('share.pdf')}
        onPress={() => shareBatch(sharePdf)}
      />
      <Button
        write={write}
        variant="secondary"
        icon={DocumentText}
        label={t('share.csv')}
        onPress={() => shareBatch(shareCsv)}
      />
    </>
  );
}

import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { PhotoSection } from './PhotoSection';
import { usePhotoSelection } from './usePhotoSelection';
import { useVerificationRequest } from './useVerificationRequest';

interface RequestFormProps {
  venue: { id: string; name: string };
  /** The customer's pending request at the venue, which then only takes a photo. */
  pendingId: string | undefined;
}

export function RequestForm({ venue, pendingId }: RequestFormProps) {
  const { t } = useTranslation('ageChecks');
  const selection = usePhotoSelection();
  const { submit, errorMessage, uploadProgress } = useVerificationRequest(venue.id, pendingId);
  const isUploading = uploadProgress !== undefined;
  const step = pendingId ? 'pending' : 'new';

  return (
    <Screen
      title={t('request.title')}
      subtitle={venue.name}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {isUploading && <ProgressBar progress={uploadProgress} label={t('request.uploading')} />}
          <Button
            write
            label={isUploading ? t('request.uploading') : t(`request.${step}.submit`)}
            disabled={step === 'pending' && !selection.photo}
            onPress={() => submit(selection.photo)}
          />
        </>
      }
    >
      <OfflineBanner />
      <RowGroup>
        <ListRow
          icon={pendingId ? Clock : Personalcard}
          tone={pendingId ? 'warning' : 'accent'}
          title={t(`request.${step}.title`)}
          subtitle={t(`request.${step}.message`)}
        />
      </RowGroup>
      <SectionHeader
        title={t('photo.title')}
        detail={pendingId ? undefined : t('photo.optional')}
      />
      <PhotoSection selection={selection} isUploading={isUploading} />
      <RowGroup>
        <ListRow
          icon={Lock}
          tone="success"
          title={t('privacy.accessTitle')}
          subtitle={t('privacy.accessMessage')}
        />
        <ListRow
          icon={ShieldTick}
          tone="success"
          title={t('privacy.recordTitle')}
          subtitle={t('privacy.recordMessage')}
        />
      </RowGroup>
    </Screen>
  );
}

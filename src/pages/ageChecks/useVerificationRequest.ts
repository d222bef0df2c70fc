import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useDevice } from '../../device/DeviceContext';
import type { Photo } from '../../device/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useCreateAgeVerification, useUploadAgeDocument } from '../../services/ageVerifications';

/** Sends the request unless `pendingId` names one, and then its photo. A retry sends what is left. */
export function useVerificationRequest(venueId: string, pendingId: string | undefined) {
  const { t } = useTranslation('ageChecks');
  const navigation = useAppNavigation();
  const device = useDevice();
  const { showSuccess } = useFeedback();
  const creation = useCreateAgeVerification(venueId);
  const upload = useUploadAgeDocument();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submit(photo: Photo | undefined) {
    setErrorMessage(undefined);
    setProgress(0);
    let verificationId = pendingId;
    try {
      verificationId ??= (await creation.mutateAsync({})).id;
      if (photo) await upload.mutateAsync({ verificationId, photo, onProgress: setProgress });
    } catch (error) {
      const cause = getErrorMessage(error);
      device.playHaptic('error');
      return setErrorMessage(verificationId ? t('request.uploadFailed', { cause }) : cause);
    }
    showSuccess(t(pendingId ? 'request.photoSent' : 'request.sent'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return { submit, errorMessage, uploadProgress: upload.isPending ? progress : undefined };
}

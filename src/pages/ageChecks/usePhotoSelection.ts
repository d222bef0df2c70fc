import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import type { Photo, PhotoSource } from '../../device/types';
import { useFeedback } from '../../hooks/useFeedback';

export type PhotoSelection = ReturnType<typeof usePhotoSelection>;

/** The chosen photo. Its file is deleted when it is replaced or removed, or the screen closes. */
export function usePhotoSelection() {
  const { t } = useTranslation('ageChecks');
  const { photoPicker } = useDevice();
  const { showError } = useFeedback();
  const [photo, setPhoto] = useState<Photo>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => () => photo?.discard(), [photo]);

  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source);
    setIsCameraDenied(result.status === 'denied' || result.status === 'blocked');
    if (result.status === 'picked') setPhoto(result.photo);
    if (result.status === 'failed') showError(t('photo.failed'));
  }

  return { photo, isCameraDenied, pickPhoto, removePhoto: () => setPhoto(undefined) };
}

import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PermissionDenied } from '../../components/states/PermissionDenied';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import type { PhotoSelection } from './usePhotoSelection';

const PREVIEW_HEIGHT = 200;

interface PhotoSectionProps {
  selection: PhotoSelection;
  isUploading: boolean;
}

export function PhotoSection({ selection, isUploading }: PhotoSectionProps) {
  const { t } = useTranslation('ageChecks');
  const { photo, isCameraDenied, pickPhoto, removePhoto } = selection;

  if (photo) {
    return (
      <Surface>
        <View className="overflow-hidden rounded-field bg-field">
          <Image
            accessible
            aria-label={t('photo.preview')}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={{ height: PREVIEW_HEIGHT }}
          />
          <View className="absolute right-2 top-2">
            <IconButton
              icon={Trash}
              label={t('photo.remove')}
              disabled={isUploading}
              onPress={removePhoto}
            />
          </View>
        </View>
        <Text variant="secondary">{t('photo.hint')}</Text>
      </Surface>
    );
  }

  const sourceButtons = (
    <>
      <Button
        variant="secondary"
        icon={Camera}
        label={t('photo.take')}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        variant="secondary"
        icon={Gallery}
        label={t('photo.choose')}
        onPress={() => pickPhoto('library')}
      />
    </>
  );

  if (isCameraDenied) {
    return (
      <PermissionDenied
        icon={CameraSlash}
        title={t('photo.deniedTitle')}
        message={t('photo.deniedMessage')}
      >
        {sourceButtons}
      </PermissionDenied>
    );
  }
  return (
    <Surface>
      <Text color="textSecondary">{t('photo.hint')}</Text>
      {sourceButtons}
    </Surface>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { PressableScale } from '../../components/PressableScale';
import { Sheet } from '../../components/sheets/Sheet';
import { SkeletonCard, SkeletonGroup } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useScreenProtection } from '../../device/useScreenProtection';
import { createAgeDocumentQuery } from '../../services/ageVerifications';
import { EnlargedPhoto } from './EnlargedPhoto';

const PHOTO_HEIGHT = 200;

export function DocumentPhoto({ verificationId }: { verificationId: string }) {
  const { t } = useTranslation(['ageVerifications', 'common']);
  const { data: uri, isError, refetch } = useQuery(createAgeDocumentQuery(verificationId));
  const [isEnlarged, setIsEnlarged] = useState(false);
  useScreenProtection(useIsFocused());

  if (!uri && isError) {
    return (
      <>
        <Notice tone="danger" icon={GallerySlash} message={t('photo.failed')} />
        <Button variant="secondary" label={t('common:actions.retry')} onPress={() => refetch()} />
      </>
    );
  }
  if (!uri) {
    return (
      <SkeletonGroup>
        <SkeletonCard height={PHOTO_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <View className="gap-1.5">
      <PressableScale
        aria-label={t('photo.enlarge')}
        onPress={() => setIsEnlarged(true)}
        className="overflow-hidden rounded-field bg-field"
      >
        <Image source={{ uri }} resizeMode="contain" style={{ height: PHOTO_HEIGHT }} />
        <View className="absolute bottom-2 right-2">
          <IconSquare icon={Maximize4} size={34} />
        </View>
      </PressableScale>
      <Text variant="secondary">{t('photo.retention')}</Text>
      <Sheet visible={isEnlarged} onClose={() => setIsEnlarged(false)} title={t('photo.label')}>
        <EnlargedPhoto uri={uri} />
      </Sheet>
    </View>
  );
}

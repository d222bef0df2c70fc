import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, useWindowDimensions } from 'react-native';

const ZOOM_FACTOR = 2;

/** The photo at twice the window's width. Its sheet scrolls vertically. */
export function EnlargedPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation('ageVerifications');
  const width = useWindowDimensions().width * ZOOM_FACTOR;
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    Image.getSize(uri, (imageWidth, imageHeight) => setAspectRatio(imageWidth / imageHeight));
  }, [uri]);

  return (
    <ScrollView horizontal className="rounded-field">
      <Image
        accessible
        aria-label={t('photo.label')}
        source={{ uri }}
        resizeMode="contain"
        style={{ width, height: width / aspectRatio }}
      />
    </ScrollView>
  );
}

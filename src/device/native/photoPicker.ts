import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Photo, PhotoPicker, PhotoResult, PhotoSource } from '../types';
import { toRefusalStatus } from './permissions';
import { deleteFile } from './temporaryFiles';

const MAX_EDGE_PIXELS = 2_000;
const JPEG_QUALITY = 0.8;

/** Re-encoding also converts HEIC and drops the EXIF metadata, including the position. */
async function downscaleImage({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
    deleteFile(uri);
  }
}

function createPhoto(uri: string): Photo {
  // React Native's FormData streams a `{ uri }` part from disk. The DOM types accept only a Blob.
  const filePart = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return {
    uri,
    appendTo: (formData, fieldName) => formData.append(fieldName, filePart),
    discard: () => deleteFile(uri),
  };
}

async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera') {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: toRefusalStatus(permission) };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', photo: createPhoto(await downscaleImage(asset)) };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: (source) => pickPhoto(source).catch(() => ({ status: 'failed' })),
};

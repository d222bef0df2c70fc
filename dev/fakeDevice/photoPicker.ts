import type { PhotoPicker, PhotoResult } from '../../src/device/types';
import { type FakeDeviceControls, IS_BROWSER } from './state';

const TEST_PHOTO_URI = 'file:///cache/photo.jpg';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickInBrowser(): Promise<PhotoResult> {
  const file = await chooseFile();
  if (!file) return { status: 'cancelled' };
  const uri = URL.createObjectURL(file);
  return {
    status: 'picked',
    photo: {
      uri,
      appendTo: (formData, fieldName) => formData.append(fieldName, file),
      discard: () => URL.revokeObjectURL(uri),
    },
  };
}

export function createFakePhotoPicker(controls: FakeDeviceControls): PhotoPicker {
  return {
    async pickPhoto(source) {
      const status =
        source === 'camera' ? controls.requestPermission('photoPermission') : 'granted';
      if (status !== 'granted') return { status };
      if (IS_BROWSER) return pickInBrowser();
      return {
        status: 'picked',
        photo: {
          uri: TEST_PHOTO_URI,
          appendTo: (formData, fieldName) => formData.append(fieldName, TEST_PHOTO_URI),
          discard: () => undefined,
        },
      };
    },
  };
}

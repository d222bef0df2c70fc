import * as ImagePicker from 'expo-image-picker';

import { PERMISSION_RESPONSES } from '../testing/permissionResponses';
import { photoPicker } from './photoPicker';
import { deleteFile } from './temporaryFiles';

const mockResize = jest.fn();

jest.mock('./temporaryFiles', () => ({ deleteFile: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async () => ({ uri: 'file:///downscaled.jpg' }),
      }),
    }),
  },
}));

const library = jest.mocked(ImagePicker);

beforeEach(() => jest.clearAllMocks());

function pickFromLibrary(size = { width: 4_000, height: 3_000 }) {
  library.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', ...size }],
  });
  return photoPicker.pickPhoto('library');
}

test.each(['denied', 'blocked'] as const)('reports a %s camera permission', async (status) => {
  library.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[status]);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test('reports a cancelled picker', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('reports a camera that cannot start as a failure', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
  library.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'failed' });
});

test.each([
  [{ width: 4_000, height: 3_000 }, [[{ width: 2_000 }]]],
  [{ width: 3_000, height: 4_000 }, [[{ height: 2_000 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j to 2,000 pixels', async (size, expectedCalls) => {
  await pickFromLibrary(size);

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test("deletes the picker's full-size copy", async () => {
  await pickFromLibrary();

  expect(deleteFile).toHaveBeenCalledWith('file:///original.heic');
});

test('appends the downscaled JPEG to a form as a file part', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation(() => {});
  const result = await pickFromLibrary();

  if (result.status === 'picked') result.photo.appendTo(formData, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///downscaled.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

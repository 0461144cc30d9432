import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { camera } from './camera';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const TAKEN = { canceled: false, assets: [{ uri: 'file:///cache/IMG_1.heic' }] };

beforeEach(() => {
  const image = { release() {}, saveAsync: async ({ format }) => ({ uri: `shrunk.${format}` }) };

  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(TAKEN);
});

it('decodes a photo no larger than 2,048 a side', async () => {
  await camera.take();

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(TAKEN.assets[0].uri, {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

it('turns a HEIC into a JPEG', async () => {
  expect(await camera.take()).toEqual(['shrunk.jpeg']);
});

it('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.take()).toBe('denied');
});

it('reports the storage that an old Android denies as a denied camera', async () => {
  const refusal = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.launchCameraAsync.mockRejectedValue(refusal);

  expect(await camera.take()).toBe('denied');
});

it('gives nothing when the gallery is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickFromGallery(5)).toEqual([]);
});

it('gives the photo taken while Android had ended the app', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(TAKEN);

  expect(await camera.interrupted()).toEqual(['shrunk.jpeg']);
});

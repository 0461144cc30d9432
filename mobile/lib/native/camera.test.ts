import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { camera } from './camera';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const TAKEN = { canceled: false, assets: [{ uri: 'file:///cache/IMG_1.heic' }] };

function photoOf(width, height) {
  const image = {
    width,
    height,
    release() {},
    saveAsync: async ({ format }) => ({ uri: `shrunk.${format}` }),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };

  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(TAKEN);
  return context;
}

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('fits a %i by %i photo within 2,048', async (width, height, resizes) => {
  const context = photoOf(width, height);

  await camera.take();

  expect(context.resize.mock.calls).toEqual(resizes);
});

it('turns a HEIC into a JPEG', async () => {
  photoOf(800, 600);

  expect(await camera.take()).toEqual(['shrunk.jpeg']);
});

it('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.take()).toBe('denied');
});

it('gives nothing when the gallery is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickFromGallery(5)).toEqual([]);
});

it('gives the photo taken while Android had ended the app', async () => {
  photoOf(800, 600);
  ImagePicker.getPendingResultAsync.mockResolvedValue(TAKEN);

  expect(await camera.interrupted()).toEqual(['shrunk.jpeg']);
});

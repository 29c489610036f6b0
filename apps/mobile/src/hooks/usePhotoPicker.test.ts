import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { usePhotoPicker } from './usePhotoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      async renderAsync() {
        if (uri === 'damaged') throw new Error('cannot decode the image');
        return { width: 8, height: 8, release() {}, saveAsync: async () => ({ uri }) };
      },
    }),
  },
}));

async function pickAssets(assets, source = 'library') {
  const photos = [];
  (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync).mockResolvedValue({ assets });
  const { result } = await renderHook(() => usePhotoPicker((photo) => photos.push(photo), 10));
  await act(() => result.current.pickMedia(source));
  return { photos, failure: result.current.failure };
}

test('a damaged photo is reported, and the photos after it are still added', async () => {
  const assets = ['first', 'damaged', 'third', 'fourth'].map((uri) => ({ uri }));

  expect(await pickAssets(assets)).toMatchObject({
    photos: [{ uri: 'first' }, { uri: 'third' }, { uri: 'fourth' }],
    failure: 'unreadable',
  });
});

test.each([
  ['image/png', 'png'],
  ['image/heic', 'jpeg'],
])('%s is saved as %s', async (mimeType, format) => {
  expect((await pickAssets([{ uri: 'photo', mimeType }])).photos).toMatchObject([{ format }]);
});

test.each([
  ['camera', expect.any(String)],
  ['library', undefined],
])('without EXIF data, a %s photo has the capture time %p', async (source, expectedTime) => {
  const { photos } = await pickAssets([{ uri: 'photo' }], source);

  expect(photos[0].takenAt).toEqual(expectedTime);
});

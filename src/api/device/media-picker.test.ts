import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { expoMediaPicker } from './media-picker';
import { compressPhoto } from './photo-compression';

jest.mock('./photo-compression');
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const requestCameraPermission = ImagePicker.requestCameraPermissionsAsync as jest.Mock;
const requestLibraryPermission = ImagePicker.requestMediaLibraryPermissionsAsync as jest.Mock;
const launchCamera = ImagePicker.launchCameraAsync as jest.Mock;
const launchLibrary = ImagePicker.launchImageLibraryAsync as jest.Mock;

const LIBRARY_OPTIONS = { includeVideos: true, maxCount: 5 };

beforeEach(() => {
  requestCameraPermission.mockResolvedValue({ granted: true });
  requestLibraryPermission.mockResolvedValue({ granted: true });
});

test('reports denied camera access', async () => {
  requestCameraPermission.mockResolvedValue({ granted: false });

  expect(await expoMediaPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('reports denied library access', async () => {
  requestLibraryPermission.mockResolvedValue({ granted: false });

  expect(await expoMediaPicker.pickFromLibrary(LIBRARY_OPTIONS)).toEqual({ status: 'denied' });
});

test('reports a closed picker', async () => {
  launchCamera.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoMediaPicker.takePhoto()).toEqual({ status: 'canceled' });
});

test('reports the size on disk and the duration in seconds of a video', async () => {
  const video = new File(Paths.cache, 'leak.mov');
  video.write('12345');
  launchCamera.mockResolvedValue({
    canceled: false,
    assets: [{ type: 'video', uri: video.uri, mimeType: 'video/quicktime', duration: 61_500 }],
  });

  const result = await expoMediaPicker.recordVideo(60);

  expect(result).toMatchObject({
    files: [{ kind: 'video', name: 'leak.mov', sizeBytes: 5, durationSeconds: 61.5 }],
  });
});

test('names an undecodable photo and keeps the others', async () => {
  const jpeg = { uri: 'file:///b.jpg', name: 'b.jpg', mimeType: 'image/jpeg', sizeBytes: 10 };
  jest.mocked(compressPhoto).mockRejectedValueOnce(new Error('decode')).mockResolvedValueOnce(jpeg);
  launchLibrary.mockResolvedValue({
    canceled: false,
    assets: [
      { type: 'image', uri: 'file:///a', fileName: 'notes.jpg' },
      { type: 'image', uri: 'file:///b', fileName: 'b.heic' },
    ],
  });

  const result = await expoMediaPicker.pickFromLibrary(LIBRARY_OPTIONS);

  expect(result).toEqual({
    status: 'picked',
    files: [{ kind: 'photo', ...jpeg }],
    unreadableNames: ['notes.jpg'],
  });
});

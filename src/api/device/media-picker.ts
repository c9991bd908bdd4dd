import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile } from './local-file';
import { compressPhoto } from './photo-compression';

/** A photo is a JPEG of at most 2 MB. The caller checks a video's size and duration. */
export type PickedMedia =
  (LocalFile & { kind: 'photo' }) | (LocalFile & { kind: 'video'; durationSeconds: number });

export type MediaPickResult =
  | { status: 'picked'; files: PickedMedia[]; unreadableNames: string[] }
  | { status: 'canceled' }
  | { status: 'denied' };

export type LibraryOptions = {
  includeVideos: boolean;
  /** Older Android pickers ignore this limit, so the caller checks the count too. */
  maxCount: number;
};

export type MediaPicker = {
  takePhoto(): Promise<MediaPickResult>;
  recordVideo(maxDurationSeconds: number): Promise<MediaPickResult>;
  pickFromLibrary(options: LibraryOptions): Promise<MediaPickResult>;
};

/** Reads one file at a time to bound memory. A file that cannot be decoded is reported by name. */
export async function readPickedMedia<Source extends { name: string }>(
  sources: Source[],
  readMedia: (source: Source) => Promise<PickedMedia>,
): Promise<MediaPickResult> {
  const files: PickedMedia[] = [];
  const unreadableNames: string[] = [];

  for (const source of sources) {
    try {
      files.push(await readMedia(source));
    } catch {
      unreadableNames.push(source.name);
    }
  }

  return { status: 'picked', files, unreadableNames };
}

async function readAsset(
  asset: ImagePicker.ImagePickerAsset & { name: string },
): Promise<PickedMedia> {
  if (asset.type !== 'video') {
    return { kind: 'photo', ...(await compressPhoto(asset, async (uri) => new File(uri).size)) };
  }

  return {
    kind: 'video',
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'video/mp4',
    sizeBytes: new File(asset.uri).size,
    durationSeconds: (asset.duration ?? 0) / 1000,
  };
}

async function pickMedia(
  requestPermission: () => Promise<{ granted: boolean }>,
  launchPicker: () => Promise<ImagePicker.ImagePickerResult>,
): Promise<MediaPickResult> {
  const permission = await requestPermission();

  if (!permission.granted) {
    return { status: 'denied' };
  }

  const result = await launchPicker();

  if (result.canceled) {
    return { status: 'canceled' };
  }

  const namedAssets = result.assets.map((asset) => ({
    ...asset,
    name: asset.fileName ?? new File(asset.uri).name,
  }));

  return readPickedMedia(namedAssets, readAsset);
}

// At full quality a minute of video far exceeds the upload limit. Only iOS offers these settings.
const VIDEO_OPTIONS: ImagePicker.ImagePickerOptions = {
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
  videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
};

export const expoMediaPicker: MediaPicker = {
  takePhoto: () =>
    pickMedia(ImagePicker.requestCameraPermissionsAsync, () =>
      ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }),
    ),

  recordVideo: (maxDurationSeconds) =>
    pickMedia(ImagePicker.requestCameraPermissionsAsync, () =>
      ImagePicker.launchCameraAsync({
        ...VIDEO_OPTIONS,
        mediaTypes: ['videos'],
        videoMaxDuration: maxDurationSeconds,
      }),
    ),

  pickFromLibrary: ({ includeVideos, maxCount }) =>
    pickMedia(ImagePicker.requestMediaLibraryPermissionsAsync, () =>
      ImagePicker.launchImageLibraryAsync({
        ...VIDEO_OPTIONS,
        mediaTypes: includeVideos ? ['images', 'videos'] : ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
};

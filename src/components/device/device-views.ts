import { type ComponentType, createContext, use } from 'react';

import type { DateTimePickerProps } from './date-time-picker';
import type { ImageViewerProps } from './image-viewer';
import type { PdfViewerProps } from './pdf-viewer';
import type { VideoPlayerProps } from './video-player';

/** The views that are backed by native code. Each entry point provides its own. */
export type DeviceViews = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};

export const DeviceViewsContext = createContext<DeviceViews | null>(null);

export function useDeviceViews(): DeviceViews {
  const views = use(DeviceViewsContext);

  if (views === null) {
    throw new Error('useDeviceViews must be called inside DeviceViewsContext');
  }

  return views;
}

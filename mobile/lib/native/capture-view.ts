import { captureRef } from 'react-native-view-shot';
import type { Device } from '@/lib/device';

const JPEG_QUALITY = 0.85;

export const captureView: Device['captureView'] = (view) => {
  return captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'data-uri' });
};

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { createElement } from 'react';
import { App } from '@/App';
import type { Device } from '@/lib/device';
import { checkedApiUrl } from '@/lib/native/api-url';
import { camera } from '@/lib/native/camera';
import { captureView } from '@/lib/native/capture-view';
import { startCrashReports } from '@/lib/native/crash-reports';
import { databases } from '@/lib/native/databases';
import { DatePicker } from '@/lib/native/DatePicker';
import { dictation } from '@/lib/native/dictation';
import { files } from '@/lib/native/files';
import { haptics } from '@/lib/native/haptics';
import { newId } from '@/lib/native/ids';
import { network } from '@/lib/native/network';
import { printing } from '@/lib/native/printing';
import { SignaturePad } from '@/lib/native/SignaturePad';
import { tokenStore } from '@/lib/native/token-store';

const device: Device = {
  reportError: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  apiUrl: checkedApiUrl(process.env.EXPO_PUBLIC_API_URL, { development: __DEV__ }),
  appVersion: Constants.expoConfig?.version ?? '',
  now: () => new Date(),
  fetch: (url, init) => fetch(url, init),
  newId,
  databases,
  files,
  tokenStore,
  network,
  camera,
  captureView,
  dictation,
  haptics,
  openSettings,
  printing,
  DatePicker,
  SignaturePad,
};

registerRootComponent(() => createElement(App, { device }));

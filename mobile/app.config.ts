import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.triplicate.field';
const MICROPHONE = 'Triplicate uses the microphone when you dictate into a form.';

// Development builds reach a local server by plain HTTP: Android's debug manifest allows it, and iOS
// allows it on the local network. A release build takes only HTTPS (lib/native/api-url.ts).
const config: ExpoConfig = {
  name: 'Triplicate',
  slug: 'triplicate',
  scheme: 'triplicate',
  version: '1.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring back an old outbox under this device's id.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#5B4CCC' },
  },
  plugins: [
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Triplicate uses the camera to add site photos to your records.',
        photosPermission: 'Triplicate opens your photos so that you can add them to your records.',
        microphonePermission: MICROPHONE,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE,
        speechRecognitionPermission: 'Triplicate turns what you dictate into text on your forms.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FBFCFD',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;

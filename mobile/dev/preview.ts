import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import type { Device } from '@/lib/device';
import { captureView } from '@/lib/native/capture-view';
import { version } from '../package.json';
import { browserCamera } from './browser/camera';
import { browserDatabases } from './browser/databases';
import { browserPrinting } from './browser/printing';
import { browserShelf } from './browser/shelf';
import { BrowserSignaturePad } from './browser/SignaturePad';
import { StandInDatePicker } from './stand-ins/DatePicker';
import { standInDictation } from './stand-ins/dictation';
import { standInFiles } from './stand-ins/files';
import { standInRadio } from './stand-ins/radio';
import { standInTokenStore } from './stand-ins/token-store';

/** One of the switches above the app, which keeps its position over a reload. */
function switchNamed(name: string): HTMLInputElement {
  const input = document.querySelector<HTMLInputElement>(`input[name=${name}]`);
  if (!input) throw new Error(`The preview page has no ${name} switch`);

  input.checked = localStorage.getItem(name) === 'true';
  input.addEventListener('change', () => localStorage.setItem(name, String(input.checked)));
  return input;
}

async function startPreview() {
  const shelf = await browserShelf();
  const radio = standInRadio((url, init) => fetch(url, init));
  const offline = switchNamed('offline');
  const denied = switchNamed('denied');

  const followSwitch = () => radio.setOnline(navigator.onLine && !offline.checked);
  offline.addEventListener('change', followSwitch);
  addEventListener('online', followSwitch);
  addEventListener('offline', followSwitch);
  followSwitch();

  const device: Device = {
    apiUrl:
      new URLSearchParams(location.search).get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    appVersion: version,
    now: () => new Date(),
    newId: () => crypto.randomUUID(),
    fetch: radio.fetch,
    reportError: console.warn,
    openSettings: async () => denied.click(),
    databases: browserDatabases,
    files: standInFiles(shelf, radio.fetch),
    tokenStore: standInTokenStore(shelf),
    network: radio.network,
    camera: browserCamera(() => denied.checked),
    // Its library draws in a browser too.
    captureView,
    dictation: standInDictation(() => denied.checked),
    haptics: { success() {}, tap() {} },
    printing: browserPrinting,
    DatePicker: StandInDatePicker,
    SignaturePad: BrowserSignaturePad,
  };

  registerRootComponent(() => createElement(App, { device }));
}

void startPreview();

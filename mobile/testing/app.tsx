import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { App } from '@/App';
import { nodePhone } from '@/dev/node/device';
import { StandInDatePicker } from '@/dev/stand-ins/DatePicker';
import { TapToSignPad } from '@/dev/stand-ins/SignaturePad';
import { useDialogStore } from '@/store/dialogStore';
import { setSession, useSessionStore } from '@/store/sessionStore';
import { createMemoryServer } from '../../dev/memory-server/server.ts';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setSession({ status: 'opening' });
  useDialogStore.setState({ open: null });
  Dimensions.set({ window: PHONE });

  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** A phone with stand-ins, and the in-memory server that it talks to. Change either before opening. */
export function newPhone() {
  const server = createMemoryServer();
  const phone = nodePhone({
    apiUrl: server.url,
    reachServer: server.fetch,
    migrationsFolder: path.join(__dirname, '../migrations'),
  });

  Object.assign(phone.device, { DatePicker: StandInDatePicker, SignaturePad: TapToSignPad });

  const open = () => render(<App device={phone.device} />);

  async function openSignedIn() {
    await phone.device.tokenStore.write(server.token);
    await open();
    await screen.findByText('Up to date');
  }

  /** Ends the app with no chance to save, and starts it again. */
  async function restart() {
    signedInAccount().close();
    await screen.unmount();
    setSession({ status: 'opening' });
    await open();
  }

  return {
    ...phone,
    server,
    open,
    openSignedIn,
    restart,
    setOnline: (online) => act(async () => phone.setOnline(online)),
  };
}

/** Taps buttons in turn, waiting for each to appear. */
export async function tap(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function tick(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function choose(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export function sign() {
  return tap('Signature pad', 'Save signature');
}

export function passTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function moveAppTo(state) {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export function resizeWindow(size) {
  return act(async () => Dimensions.set({ window: { ...PHONE, ...size } }));
}

export function signedInAccount() {
  return useSessionStore.getState().account;
}

export function storedRows(table) {
  return signedInAccount().db.select().from(table).all();
}

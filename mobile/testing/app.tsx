import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/App';
import { nodePhone } from '@/dev/node/device';
import { StandInDatePicker } from '@/dev/stand-ins/DatePicker';
import { TapToSignPad } from '@/dev/stand-ins/SignaturePad';
import { useDialogStore } from '@/store/dialogStore';
import { setSession } from '@/store/sessionStore';
import { createMemoryServer } from '../../dev/memory-server/server.ts';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setSession({ status: 'opening' });
  useDialogStore.setState({ open: null });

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

  return {
    ...phone,
    server,
    open,
    openSignedIn,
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

export function sign() {
  return tap('Signature pad', 'Save signature');
}

export function passTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function moveAppTo(state) {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

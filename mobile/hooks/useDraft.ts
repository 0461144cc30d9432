import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { release } from '@/lib/sync/outbox';
import { confirmLeavingUnsaved } from '@/store/questions';
import { syncNow } from '@/store/syncStore';
import { useAppState } from './useAppState';
import { useShowFailure } from './useShowFailure';

const AUTOSAVE_MS = 5000;
const UNSAVED = 'Your latest changes could not be saved. What was saved earlier is kept.';

interface Draft<Values> {
  recordId: string;
  /** What the editor holds now. */
  read(): Values;
  save(values: Values): void;
}

/**
 * Keeps an open editor's work safe. It saves every five seconds, on backgrounding, on signing out
 * and on leaving, and lets the draft sync once the editor has closed.
 */
export function useDraft<Values>({ recordId, read, save }: Draft<Values>) {
  const account = useAccount();
  const navigation = useNavigation();
  const showFailure = useShowFailure();
  const [opened] = useState(() => JSON.stringify(read()));
  const [saveFailed, setSaveFailed] = useState(false);
  const lastSaved = useRef(opened);
  const finished = useRef(false);

  /** Gives whether all that was typed is now stored. */
  function saveNow(): boolean {
    const values = read();
    const current = JSON.stringify(values);
    if (finished.current || current === lastSaved.current) return true;

    try {
      save(values);
      lastSaved.current = current;
    } catch (error) {
      showFailure('Couldn’t save your draft', error);
    }

    setSaveFailed(lastSaved.current !== current);
    return lastSaved.current === current;
  }

  /** Runs the editor's last write, such as a submit, once however often it is tapped, and leaves. */
  function finish(lastWrite?: () => void): boolean {
    if (finished.current) return false;

    try {
      lastWrite?.();
    } catch (error) {
      showFailure('Couldn’t save that', error);
      return false;
    }

    finished.current = true;
    navigation.goBack();
    void syncNow();
    return true;
  }

  /** Stores even a new record that is still untouched, so that a rescued photo has one to go to. */
  function store(): boolean {
    lastSaved.current = '';
    return saveNow();
  }

  function saveAndLeave() {
    if (saveNow()) navigation.goBack();
  }

  /** Finishes with a write that queues the record for the office, and says so. */
  function send(announcement: string, lastWrite: () => void) {
    if (!finish(lastWrite)) return;

    account.device.haptics.success();
    showToast('success', announcement, 'It is saved on this device and syncs by itself.');
  }

  const autosave = useEffectEvent(saveNow);
  useAppState('background', saveNow);

  // Staying would show work that is no longer stored, and one more keystroke would bring it back.
  const leaveIfOwn = useEffectEvent((discardedId: string) => discardedId === recordId && finish());
  useEffect(() => account.discarded.listen((id) => leaveIfOwn(id)), [account]);

  // On a tablet, the screen that takes this one's place reads the draft before this one unmounts.
  useEffect(() => navigation.addListener('beforeRemove', () => autosave()), [navigation]);

  useEffect(() => {
    const timer = setInterval(() => autosave(), AUTOSAVE_MS);
    const stopListening = account.closing.listen(() => autosave());

    return () => {
      clearInterval(timer);
      stopListening();
      if (finished.current || account.isClosed()) return;

      autosave();
      try {
        release(account, recordId);
      } catch (error) {
        // The draft itself is stored, and the app's next start releases it.
        account.device.reportError(error);
      }
      void syncNow();
    };
  }, [account, recordId]);

  usePreventRemove(saveFailed, async ({ data }) => {
    if (saveNow() || (await confirmLeavingUnsaved(UNSAVED))) navigation.dispatch(data.action);
  });

  return { saveNow, store, saveAndLeave, send, finish };
}

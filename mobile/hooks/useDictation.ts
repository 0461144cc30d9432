import { storable } from '@triplicate/domain/values/text';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '@/context/DeviceContext';
import type { DictationEnd } from '@/lib/device';

interface Options {
  text: string;
  maxLength: number;
  onChange(text: string): void;
}

/** Adds what is said to the end of a field's text. */
export function useDictation({ text, maxLength, onChange }: Options) {
  const { dictation, reportError } = useDevice();
  const [state, setState] = useState<DictationEnd | 'listening'>('finished');
  const hasMicrophone = useRef(false);
  const change = useRef(onChange);

  useEffect(() => {
    change.current = onChange;
  });

  useEffect(
    () => () => {
      if (hasMicrophone.current) dictation.stop();
      hasMicrophone.current = false;
    },
    [dictation],
  );

  async function start() {
    const before = /\S$/.test(text) ? `${text} ` : text;

    function addWords(words: string) {
      if (hasMicrophone.current) change.current(storable((before + words).slice(0, maxLength)));
    }

    hasMicrophone.current = true;
    setState('listening');
    try {
      setState(await dictation.listen(addWords));
    } catch (error) {
      reportError(error);
      setState('unavailable');
    }
    hasMicrophone.current = false;
  }

  return {
    state,
    start,
    stop: () => dictation.stop(),
    /** Typing takes over, so that late words can't overwrite it. */
    type(typed: string) {
      if (hasMicrophone.current) dictation.stop();
      hasMicrophone.current = false;
      onChange(typed);
    },
  };
}

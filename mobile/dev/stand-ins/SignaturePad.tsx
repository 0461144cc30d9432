import { useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';
import type { SignaturePadProps } from '@/lib/device';
import { TINY_PICTURE } from '../node/device';

/** For screen tests: a tap counts as signing. */
export function TapToSignPad({ ref, onRead }: SignaturePadProps) {
  const [ink, setInk] = useState<string | null>(null);
  useImperativeHandle(ref, () => ({ read: () => onRead(ink) }));

  return (
    <Pressable role="button" aria-label="Signature pad" onPress={() => setInk(TINY_PICTURE)} />
  );
}

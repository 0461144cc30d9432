import { artColors } from '@triplicate/domain/look/tokens';
import { useEffect, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import type { SignaturePadProps } from '@/lib/device';

/** The same drawing library that runs inside the phone's web view. */
export function BrowserSignaturePad({ ref, onRead }: SignaturePadProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);

  useEffect(() => {
    if (!canvas.current) return;

    canvas.current.width = canvas.current.offsetWidth;
    canvas.current.height = canvas.current.offsetHeight;
    pad.current = new Pad(canvas.current, {
      penColor: artColors.navy,
      minWidth: 1,
      maxWidth: 3,
      throttle: 0,
    });
    return () => pad.current?.off();
  }, []);

  useImperativeHandle(ref, () => ({
    read: () => onRead(pad.current && !pad.current.isEmpty() ? pad.current.toDataURL() : null),
  }));

  return (
    <canvas ref={canvas} aria-label="Signature pad" style={{ width: '100%', height: '100%' }} />
  );
}

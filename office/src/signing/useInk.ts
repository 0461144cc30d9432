import { artColors } from '@triplicate/domain/look/tokens';
import { useEffect, useRef } from 'react';
import Pad from 'signature_pad';

/** Canvas pixels to each of the page's, so that the signature prints sharply. */
const SHARPNESS = 2;
const TYPED_FONT = 'italic 44px "Snell Roundhand", "Segoe Script", cursive';
const TYPED_MARGIN = 24;

/** This also wipes the canvas. */
function fitToItsBox(canvas: HTMLCanvasElement) {
  canvas.width = canvas.offsetWidth * SHARPNESS;
  canvas.height = canvas.offsetHeight * SHARPNESS;
  canvas.getContext('2d')?.scale(SHARPNESS, SHARPNESS);
}

function writeName(canvas: HTMLCanvasElement, name: string) {
  const { offsetWidth: width, offsetHeight: height } = canvas;
  const context = canvas.getContext('2d');
  if (!context) return;

  Object.assign(context, { font: TYPED_FONT, fillStyle: artColors.navy, textAlign: 'center' });
  context.fillText(name, width / 2, height * 0.6, width - 2 * TYPED_MARGIN);
}

/** A canvas to draw a signature on, or that shows `typedName` as one if that is not null. */
export function useInk(typedName: string | null) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<Pad>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;

    const pad = new Pad(canvas, {
      penColor: artColors.navy,
      minWidth: 1,
      maxWidth: 3,
      throttle: 0,
    });
    padRef.current = pad;
    if (typedName !== null) pad.off();

    const startAfresh = () => {
      fitToItsBox(canvas);
      pad.clear();
      if (typedName) writeName(canvas, typedName);
    };
    startAfresh();

    // Turning a phone could push the ink off the pad, so it asks for a new signature.
    const observer = new ResizeObserver(() => {
      if (canvas.width !== canvas.offsetWidth * SHARPNESS) startAfresh();
    });
    observer.observe(canvas);

    return () => {
      observer.disconnect();
      pad.off();
    };
  }, [typedName]);

  /** A PNG in base 64, or nothing if the pad is empty. */
  function read(): string {
    const empty = typedName === null && padRef.current?.isEmpty();
    const [, png = ''] = canvasRef.current?.toDataURL().split(',') ?? [];
    return empty ? '' : png;
  }

  return { canvasRef, read, clear: () => padRef.current?.clear() };
}

import type { Photo } from '@triplicate/domain/media/photo';
import { useState } from 'react';
import type { GestureResponderEvent, HostInstance } from 'react-native';
import type { Pen } from '@/components/media/PenBar';
import { useAccount } from '@/context/AccountContext';
import { keepPicture } from '@/lib/media/storage';

/** Strokes are measured on a canvas this wide, so they stay in place when the device is turned. */
export const CANVAS_UNITS = 400;

/** Strokes over a photo. Undoing past the first one goes back to the original. */
export function useMarkup(photo: Photo, pen: Pen, shownWidth: number) {
  const account = useAccount();
  const [strokes, setStrokes] = useState<(Pen & { path: string })[]>([]);
  const [earlierMarkupId, setEarlierMarkupId] = useState(photo.markupId);

  function pointOf({ nativeEvent }: GestureResponderEvent): string {
    const scale = CANVAS_UNITS / Math.max(1, shownWidth);
    return `${nativeEvent.locationX * scale} ${nativeEvent.locationY * scale}`;
  }

  return {
    strokes,
    backgroundKey: earlierMarkupId ?? photo.id,

    begin(event: GestureResponderEvent) {
      setStrokes([...strokes, { ...pen, path: `M${pointOf(event)}L${pointOf(event)}` }]);
    },

    extend(event: GestureResponderEvent) {
      const line = `L${pointOf(event)}`;
      setStrokes((drawn) =>
        drawn.map((stroke) =>
          stroke === drawn.at(-1) ? { ...stroke, path: stroke.path + line } : stroke,
        ),
      );
    },

    undo() {
      if (strokes.length > 0) setStrokes(strokes.slice(0, -1));
      else setEarlierMarkupId(undefined);
    },

    /** Gives the key of the marked-up copy, if there is one. */
    async save(canvas: HostInstance | null): Promise<string | undefined> {
      if (!canvas || strokes.length === 0) return earlierMarkupId;
      return keepPicture(account, await account.device.captureView(canvas), 'jpg');
    },
  };
}

import { useEffect, useRef, useState } from 'react';
import type { HostInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

const MARGIN_ABOVE = 16;

function offsetIn(content: HostInstance, field: HostInstance): Promise<number> {
  return new Promise((resolve) => {
    field.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    );
  });
}

export function useScrollToInvalid(submitCount: number) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<HostInstance>(null);
  const [invalidFields] = useState(() => new Set<HostInstance>());

  useEffect(() => {
    if (submitCount === 0) return;

    // A frame later, the fields have drawn their errors.
    const frame = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (!content) return;

      const offsets = await Promise.all(
        [...invalidFields].map((field) => offsetIn(content, field)),
      );
      const first = Math.min(...offsets);
      if (Number.isFinite(first))
        scrollRef.current?.scrollTo({ y: Math.max(0, first - MARGIN_ABOVE) });
    });

    return () => cancelAnimationFrame(frame);
  }, [submitCount, invalidFields]);

  return { scrollRef, contentRef, invalidFields };
}

import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Enough to keep the title of a field's line card in sight. */
const MARGIN_ABOVE = 80;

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
  const [invalidFields] = useState(() => new Map<HostInstance, string>());

  useEffect(() => {
    if (submitCount === 0) return;

    // A frame later, the fields have drawn their errors.
    const frame = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (!content) return;

      const problems = await Promise.all(
        [...invalidFields].map(async ([field, error]) => ({
          error,
          offset: await offsetIn(content, field),
        })),
      );
      const [first] = problems.sort((one, other) => one.offset - other.offset);
      if (!first || !Number.isFinite(first.offset)) return;

      scrollRef.current?.scrollTo({ y: Math.max(0, first.offset - MARGIN_ABOVE) });
      AccessibilityInfo.announceForAccessibility(first.error);
    });

    return () => cancelAnimationFrame(frame);
  }, [submitCount, invalidFields]);

  return { scrollRef, contentRef, invalidFields };
}

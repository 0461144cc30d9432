import type { Design } from '@triplicate/domain/templates/builder';
import { clsx } from 'clsx';
import { useEffect, useRef } from 'react';
import { PartPreview } from './PartPreview';

const ROOM_ABOVE_FOCUSED = 96;

/** The form as a phone will lay it out. It follows the field that is being edited. */
export function Preview({ design, focusedKey }: { design: Design; focusedKey?: string }) {
  const screen = useRef<HTMLDivElement>(null);
  const focusedIndex = design.fields.findIndex(({ key }) => key === focusedKey);

  useEffect(() => {
    const focused = screen.current?.children[focusedIndex];
    if (focused instanceof HTMLElement) {
      screen.current?.scrollTo({ top: focused.offsetTop - ROOM_ABOVE_FOCUSED });
    }
  }, [focusedIndex]);

  return (
    <section
      aria-label="Preview"
      className="sticky top-5 mx-auto flex h-[42rem] max-h-[calc(100vh-2.5rem)] w-full max-w-xs flex-col overflow-hidden rounded-[2.25rem] border-8 border-divider bg-page"
    >
      <header className="border-b border-divider px-4 py-3">
        <h2 className="truncate font-dm text-lg font-semibold">{design.name || 'New template'}</h2>
        <p className="text-xs text-secondary">Preview on a phone</p>
      </header>
      <div
        ref={screen}
        tabIndex={0}
        role="group"
        aria-label="The form"
        className="relative flex-1 overflow-y-auto p-2 focus-visible:-outline-offset-2 motion-safe:scroll-smooth"
      >
        {design.fields.map((field, index) => (
          <div
            key={field.key}
            className={clsx(
              'rounded-card p-2',
              index === focusedIndex && 'ring-2 ring-inset ring-accent',
            )}
          >
            <PartPreview part={field} />
          </div>
        ))}
        {design.fields.length === 0 && (
          <p className="px-6 py-24 text-center text-secondary">
            Fields appear here as you add them.
          </p>
        )}
      </div>
    </section>
  );
}

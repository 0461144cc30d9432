import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { nameOf, type Part } from '@triplicate/domain/templates/builder';
import { clsx } from 'clsx';
import type { KeyboardEvent, ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { IoReorderTwoOutline, IoTrashOutline } from 'react-icons/io5';
import { IconButton } from '@/components/Button';

const STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface Props {
  part: Part;
  onMove(step: number): void;
  onRemove(): void;
  onFocus(): void;
  children: ReactNode;
}

export function SortablePart({ part, onMove, onRemove, onFocus, children }: Props) {
  const { attributes, listeners, setNodeRef, transform, transition, isDragging } = useSortable({
    id: part.key,
  });
  const name = nameOf(part);

  function moveByArrow(event: KeyboardEvent<HTMLButtonElement>) {
    const step = STEPS[event.key];
    if (!step) return;

    event.preventDefault();
    flushSync(() => onMove(step));
    event.currentTarget.scrollIntoView({ block: 'nearest' });
  }

  return (
    <li
      ref={setNodeRef}
      aria-label={name}
      onFocus={onFocus}
      style={{ transform: CSS.Translate.toString(transform && { ...transform, x: 0 }), transition }}
      className={clsx(
        'relative flex items-start gap-1 rounded-card border bg-sheet px-1 py-2',
        isDragging ? 'z-10 border-accent shadow-lg' : 'border-divider',
      )}
    >
      <button
        type="button"
        aria-label={`Move ${name}`}
        title="Drag, or press the up and down arrows"
        className="grid h-11 w-8 shrink-0 cursor-grab touch-none scroll-my-28 place-items-center rounded-button text-secondary hover-tint"
        {...attributes}
        {...listeners}
        onKeyDown={moveByArrow}
      >
        <IoReorderTwoOutline aria-hidden size={20} />
      </button>
      <div className="min-w-0 flex-1 space-y-2">{children}</div>
      <IconButton icon={IoTrashOutline} label={`Remove ${name}`} onClick={onRemove} />
    </li>
  );
}

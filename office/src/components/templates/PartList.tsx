import {
  closestCorners,
  DndContext,
  PointerSensor,
  pointerWithin,
  useSensor,
  useSensors,
  type CollisionDetection,
  type DragEndEvent,
} from '@dnd-kit/core';
import { SortableContext, verticalListSortingStrategy } from '@dnd-kit/sortable';
import { nameOf, placed, without, type Part } from '@triplicate/domain/templates/builder';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { SortablePart } from './SortablePart';

const accessibility = {
  screenReaderInstructions: { draggable: 'Press the up and down arrows to move it.' },
};

/** Parts differ so much in height that only the pointer says where one is meant to go. */
const underPointerOrNearest: CollisionDetection = (drag) => {
  const underPointer = pointerWithin(drag);
  return underPointer.length > 0 ? underPointer : closestCorners(drag);
};

interface Props<Of> {
  parts: Of[];
  problem: string | undefined;
  onChange(parts: Of[]): void;
  onFocus?(key: string): void;
  children(part: Of): ReactNode;
}

/** Fields or columns that can be reordered and removed. The last one removed can be put back. */
export function PartList<Of extends Part>({
  parts,
  problem,
  onChange,
  onFocus,
  children,
}: Props<Of>) {
  const sensors = useSensors(useSensor(PointerSensor));
  const [removed, setRemoved] = useState<{ part: Of; index: number } | null>(null);
  const [announcement, setAnnouncement] = useState('');

  function place(part: Of, index: number) {
    onChange(placed(parts, part, index));
    setRemoved(null);
    setAnnouncement(`${nameOf(part)} is now number ${index + 1}`);
  }

  function move(part: Of | undefined, index: number) {
    if (part && index >= 0 && index < parts.length) place(part, index);
  }

  function drop({ active, over }: DragEndEvent) {
    const dragged = parts.find(({ key }) => key === active.id);
    const index = parts.findIndex(({ key }) => key === over?.id);
    move(dragged, index);
  }

  function remove(part: Of, index: number) {
    onChange(without(parts, part));
    setRemoved({ part, index });
  }

  const items = parts.map((part, index) => (
    <SortablePart
      key={part.key}
      part={part}
      onMove={(step) => move(part, index + step)}
      onRemove={() => remove(part, index)}
      onFocus={() => onFocus?.(part.key)}
    >
      {children(part)}
    </SortablePart>
  ));

  if (removed) {
    const { part, index } = removed;
    const undo = (
      <li
        key={`removed ${part.key}`}
        className="flex items-center justify-between pl-4 text-secondary"
      >
        Removed {nameOf(part)}
        <Button autoFocus variant="quiet" onClick={() => place(part, index)}>
          Undo
        </Button>
      </li>
    );
    items.splice(index, 0, undo);
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={underPointerOrNearest}
      accessibility={accessibility}
      onDragEnd={drop}
    >
      <SortableContext items={parts.map(({ key }) => key)} strategy={verticalListSortingStrategy}>
        <ol className="space-y-2 empty:hidden">{items}</ol>
      </SortableContext>
      {problem && (
        <p role="alert" className="text-danger">
          {problem}
        </p>
      )}
      <p role="status" className="sr-only">
        {announcement}
      </p>
    </DndContext>
  );
}

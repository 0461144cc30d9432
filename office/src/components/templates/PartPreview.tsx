import { nameOf, type Part } from '@triplicate/domain/templates/builder';
import { optionsOf } from '@triplicate/domain/templates/builder-rules';
import type { FieldKind } from '@triplicate/domain/templates/template';
import { clsx } from 'clsx';
import { memo } from 'react';
import { IoMicOutline } from 'react-icons/io5';
import { kindIcons } from './kind-icons';

const BOX = 'flex min-h-11 gap-2 rounded-card border border-outline bg-card px-3 py-2.5';

const PROMPTS: Partial<Record<FieldKind, string>> = {
  date: 'Pick a date',
  time: 'Pick a time',
  checkbox: 'Yes',
  employee: 'Pick an employee',
  material: 'Pick a material',
  photo: 'Add photo',
  signature: 'Sign',
  crewSignOn: 'Add employees',
  rows: 'Add a row',
};

function Label({ part }: { part: Part }) {
  return (
    <p className="font-medium">
      {nameOf(part)}
      {part.required && <span className="text-danger"> *</span>}
    </p>
  );
}

function Prompt({ kind }: { kind: FieldKind }) {
  const Icon = kindIcons[kind];

  return (
    <p className={clsx(BOX, 'items-center text-secondary')}>
      <Icon aria-hidden size={18} />
      {PROMPTS[kind]}
    </p>
  );
}

function Control({ part }: { part: Part }) {
  switch (part.kind) {
    case 'shortText':
    case 'text':
      return (
        <div className={clsx(BOX, 'items-end justify-end', part.kind === 'text' && 'h-24')}>
          <IoMicOutline aria-hidden size={20} className="text-secondary" />
        </div>
      );
    case 'choice':
    case 'multipleChoice':
      return (
        <ul className="flex flex-wrap gap-1.5">
          {optionsOf(part).map((option) => (
            <li
              key={option}
              className="max-w-full rounded-tile border border-divider bg-card px-3 py-1.5 text-xs font-medium text-secondary"
            >
              {option}
            </li>
          ))}
        </ul>
      );
    case 'rows':
      return (
        <>
          <div className="space-y-3 rounded-card border border-divider bg-sheet p-3 empty:hidden">
            {part.columns.map((column) => (
              <PartPreview key={column.key} part={column} />
            ))}
          </div>
          <Prompt kind="rows" />
        </>
      );
    default:
      return <Prompt kind={part.kind} />;
  }
}

export const PartPreview = memo(function PartPreview({ part }: { part: Part }) {
  if (part.kind === 'heading') {
    return <h3 className="font-dm text-lg font-semibold">{nameOf(part)}</h3>;
  }

  return (
    <div className="space-y-1.5">
      <Label part={part} />
      <Control part={part} />
    </div>
  );
});

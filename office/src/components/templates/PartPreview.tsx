import { nameOf, type Part } from '@triplicate/domain/templates/builder';
import { optionsOf } from '@triplicate/domain/templates/builder-rules';
import type { FieldKind } from '@triplicate/domain/templates/template';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { IoMicOutline } from 'react-icons/io5';
import { kindIcons } from './kind-icons';

const BOX = 'flex min-h-11 gap-2 rounded-card border border-outline bg-card px-3 py-2.5';

function Label({ part }: { part: Part }) {
  if (part.kind === 'heading') {
    return <h3 className="font-dm text-lg font-semibold">{nameOf(part)}</h3>;
  }

  return (
    <p className="font-medium">
      {nameOf(part)}
      {part.required && <span className="text-danger"> *</span>}
    </p>
  );
}

function Prompt({ kind, text }: { kind: FieldKind; text?: string }) {
  const Icon = kindIcons[kind];

  return (
    <p className={clsx(BOX, 'items-center text-secondary')}>
      <Icon aria-hidden size={18} />
      {text}
    </p>
  );
}

/** Its return type makes the type check fail for a kind that has no case here. */
function Control({ part }: { part: Part }): ReactElement | null {
  const { kind } = part;

  switch (kind) {
    case 'shortText':
    case 'text':
      return (
        <div className={clsx(BOX, 'items-end justify-end', kind === 'text' && 'h-24')}>
          <IoMicOutline aria-hidden size={20} className="text-secondary" />
        </div>
      );
    case 'number':
    case 'currency':
      return <Prompt kind={kind} />;
    case 'date':
      return <Prompt kind={kind} text="Pick a date" />;
    case 'time':
      return <Prompt kind={kind} text="Pick a time" />;
    case 'checkbox':
      return <Prompt kind={kind} text="Yes" />;
    case 'employee':
      return <Prompt kind={kind} text="Pick an employee" />;
    case 'material':
      return <Prompt kind={kind} text="Pick a material" />;
    case 'photo':
      return <Prompt kind={kind} text="Add photo" />;
    case 'signature':
      return <Prompt kind={kind} text="Sign" />;
    case 'crewSignOn':
      return <Prompt kind={kind} text="Add employees" />;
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
          <Prompt kind={kind} text="Add a row" />
        </>
      );
    case 'heading':
      return null;
  }
}

export const PartPreview = memo(function PartPreview({ part }: { part: Part }) {
  return (
    <div className="space-y-1.5">
      <Label part={part} />
      <Control part={part} />
    </div>
  );
});

import type { ListKind } from '@triplicate/domain/lists/kinds';
import { clsx } from 'clsx';
import { useState, type ChangeEvent, type DragEvent } from 'react';
import { IoCloudUploadOutline, IoDocumentTextOutline } from 'react-icons/io5';
import { buttonClasses } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

const WHAT_IT_NEEDS: Record<ListKind, string> = {
  employees: 'It needs names, and may have employee numbers and trades.',
  trades: 'It needs names, and may have regular and overtime rates.',
  materials: 'It needs names, and may have item codes, units and prices.',
};

interface Props {
  kind: ListKind;
  file: File | undefined;
  onChoose(file: File): void;
}

function ChooseButton({ file, onChoose }: Omit<Props, 'kind'>) {
  function choose({ target }: ChangeEvent<HTMLInputElement>) {
    const chosen = target.files?.[0];
    if (chosen) onChoose(chosen);
    // Lets the same file be chosen again after it has been corrected.
    target.value = '';
  }

  return (
    <label
      className={clsx(
        buttonClasses(file ? 'outline' : 'primary'),
        'relative cursor-pointer outline-2 outline-offset-2 outline-accent has-[:focus-visible]:outline',
      )}
    >
      Choose a file
      <input type="file" accept=".csv,.tsv,.txt,.xlsx" className="sr-only" onChange={choose} />
    </label>
  );
}

export function FileDrop({ kind, file, onChoose }: Props) {
  const [hovered, setHovered] = useState(false);

  function hover(event: DragEvent) {
    event.preventDefault();
    setHovered(true);
  }

  function drop(event: DragEvent) {
    event.preventDefault();
    setHovered(false);

    const dropped = event.dataTransfer.files[0];
    if (dropped) onChoose(dropped);
  }

  return (
    <div
      className={clsx(
        'rounded-card border border-dashed',
        hovered ? 'border-accent bg-violet-tint' : 'border-outline bg-tile',
      )}
      onDragOver={hover}
      onDragLeave={() => setHovered(false)}
      onDrop={drop}
    >
      {file ? (
        <div className="flex items-center gap-3 px-5 py-3">
          <IoDocumentTextOutline aria-hidden size={24} className="shrink-0 text-accent" />
          <p className="min-w-0 flex-1 truncate font-medium">{file.name}</p>
          <ChooseButton file={file} onChoose={onChoose} />
        </div>
      ) : (
        <EmptyState
          icon={IoCloudUploadOutline}
          title="Drop a spreadsheet here"
          message={`CSV or Excel, as it is, up to 20 MB and 100,000 rows. ${WHAT_IT_NEEDS[kind]}`}
        >
          <ChooseButton file={file} onChoose={onChoose} />
        </EmptyState>
      )}
    </div>
  );
}

import { stackedRows, type Block, type BlockOf } from '@triplicate/domain/documents/document';
import type { ReactNode } from 'react';
import { PrintedTable } from '@/components/PrintedTable';
import { Totals } from '@/components/Totals';
import { pictureUrl } from './link';

function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="flex flex-col gap-1.5">
      <p className="text-sm text-secondary">{label}</p>
      {children}
    </div>
  );
}

function NarrowTable(table: BlockOf<'table'>) {
  return (
    <ul className="divide-y divide-divider rounded-card border border-divider text-sm sm:hidden">
      {stackedRows(table).map(({ title, cells }, rowIndex) => (
        <li key={rowIndex} className="space-y-1 p-3">
          <p className="font-medium">{title}</p>
          {cells.map(({ label, text }, index) => (
            <p key={index} className="flex justify-between gap-4">
              <span className="max-w-[50%] shrink-0 text-secondary">{label}</span>
              <span className="min-w-0 text-right">{text}</span>
            </p>
          ))}
        </li>
      ))}
    </ul>
  );
}

function Photos({ photos }: BlockOf<'photos'>) {
  return (
    <div className="grid grid-cols-2 gap-3">
      {photos.map(({ key, caption }, index) => (
        <figure key={key} className="space-y-1">
          <a
            href={pictureUrl(key)}
            target="_blank"
            rel="noreferrer"
            className="block rounded-button"
          >
            <img
              src={pictureUrl(key)}
              alt={`Photo ${index + 1}`}
              loading="lazy"
              className="aspect-[4/3] w-full rounded-button bg-grey-tint object-contain"
            />
          </a>
          {caption && <figcaption className="text-xs text-secondary">{caption}</figcaption>}
        </figure>
      ))}
    </div>
  );
}

function Signatures({ signatures }: BlockOf<'signatures'>) {
  return (
    <div className="grid grid-cols-2 gap-3 sm:grid-cols-3">
      {signatures.map(({ key, name, time }) => (
        <figure key={key} className="space-y-1">
          <img
            src={pictureUrl(key)}
            alt={`Signature of ${name}`}
            loading="lazy"
            className="h-16 w-full rounded-button border border-divider bg-white object-contain p-1"
          />
          <figcaption>
            <p className="text-sm font-medium">{name}</p>
            <p className="text-xs text-secondary">{time}</p>
          </figcaption>
        </figure>
      ))}
    </div>
  );
}

export function BlockView({ block }: { block: Block }) {
  switch (block.type) {
    case 'heading':
      return <h2 className="mt-2 font-dm text-lg font-semibold text-accent">{block.text}</h2>;
    case 'answer':
      return (
        <div className="grid grid-cols-1 items-baseline gap-x-4 border-b border-divider pb-3 sm:grid-cols-3">
          <p className="text-sm text-secondary">{block.label}</p>
          <p className="whitespace-pre-line sm:col-span-2">{block.text}</p>
        </div>
      );
    case 'table':
      return (
        <Labelled label={block.label}>
          <div className="text-sm max-sm:hidden">
            <PrintedTable {...block} />
          </div>
          <NarrowTable {...block} />
        </Labelled>
      );
    case 'totals':
      return <Totals lines={block.lines} />;
    case 'photos':
      return (
        <Labelled label={block.label}>
          <Photos {...block} />
        </Labelled>
      );
    case 'signatures':
      return (
        <Labelled label={block.label}>
          <Signatures {...block} />
        </Labelled>
      );
    case 'pageBreak':
      return <hr className="mt-2 border-divider" />;
  }
}

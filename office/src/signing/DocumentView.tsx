import type { PrintedDocument } from '@triplicate/domain/documents/document';
import { clsx } from 'clsx';
import { buttonClasses } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { BlockView } from './BlockView';
import { pdfUrl, pictureUrl } from './link';

export function DocumentView({ document }: { document: PrintedDocument }) {
  const { company, title, status, facts, blocks } = document;

  return (
    <>
      <header className="flex flex-wrap items-center gap-3">
        {company.logoKey && (
          <img
            src={pictureUrl(company.logoKey)}
            alt=""
            className="h-14 max-w-32 rounded-button bg-white object-contain p-1"
          />
        )}
        <div className="min-w-0 flex-1">
          <p className="font-dm text-lg font-semibold">{company.name}</p>
          <p className="text-sm text-secondary">asks you to review and sign</p>
        </div>
        <a href="#answer" className={clsx(buttonClasses('outline'), 'min-h-touch max-sm:w-full')}>
          Go to the signature
        </a>
      </header>

      <article className="flex flex-col gap-4 rounded-card border border-divider bg-sheet p-5">
        <div className="flex flex-wrap items-center justify-between gap-2">
          <h1 className="min-w-0 font-dm text-2xl font-bold">{title}</h1>
          {status && <Pill {...status} />}
        </div>
        <dl className="grid grid-cols-2 gap-4 rounded-card bg-grey-tint p-4 text-sm sm:grid-cols-3">
          {facts.map(({ label, text }, index) => (
            <div key={index}>
              <dt className="text-xs text-grey">{label}</dt>
              <dd className="whitespace-pre-line font-medium">{text}</dd>
            </div>
          ))}
        </dl>
        {blocks.map((block, index) => (
          <BlockView key={index} block={block} />
        ))}
        <a href={pdfUrl} download className={clsx(buttonClasses('outline'), 'min-h-control')}>
          Download PDF
        </a>
      </article>
    </>
  );
}

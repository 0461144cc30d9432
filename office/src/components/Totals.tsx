import type { LabelledText } from '@triplicate/domain/documents/document';

/** Amounts under a table. The last line is the total. */
export function Totals({ lines }: { lines: LabelledText[] }) {
  return (
    <dl className="ml-auto w-full max-w-sm space-y-2">
      {lines.map(({ label, text }, index) => (
        <div
          key={index}
          className="flex justify-between gap-4 px-4 last:rounded-button last:bg-violet-tint last:py-3 last:font-dm last:text-lg last:font-semibold"
        >
          <dt className="min-w-0">{label}</dt>
          <dd className="whitespace-nowrap tabular-nums">{text}</dd>
        </div>
      ))}
    </dl>
  );
}

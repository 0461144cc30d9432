import type { Costs } from '@triplicate/domain/tickets/costs';
import { useFormats } from '@/hooks/useFormats';

/** A total for a table's cell, over a count of the lines that it lacks a price for. */
export function Cost({ total, unpricedLines }: Pick<Costs, 'total' | 'unpricedLines'>) {
  const formats = useFormats();

  if (unpricedLines === 0) return formats.money(total);
  if (Number(total) === 0) return <span className="text-orange">{formats.money(null)}</span>;

  return (
    <>
      {formats.money(total)}
      <span className="block text-xs font-normal text-orange">+ {unpricedLines} unpriced</span>
    </>
  );
}

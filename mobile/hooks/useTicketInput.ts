import { costLinesOf, costsOf, formatCost } from '@triplicate/domain/tickets/costs';
import type { Lines } from '@triplicate/domain/tickets/lines';
import type { TicketContent } from '@triplicate/domain/tickets/ticket';
import { useController, type FieldPath } from 'react-hook-form';
import { useViewer } from '@/context/ViewerContext';
import { confirm } from '@/store/dialogStore';
import type { TicketForm } from './useTicketEditor';

/** The props that tie an input to one value of the ticket. */
export function useTicketInput<Name extends FieldPath<TicketContent>>(
  { control }: TicketForm,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function usePrintedCost(lines: Partial<Lines>): string {
  const { total, unpricedLines } = costsOf(costLinesOf(lines));
  return formatCost(total, unpricedLines, useViewer().company.currency);
}

/** Asks first, unless nothing has been typed on the line. */
export async function confirmRemoving(title: string, typed: string[]): Promise<boolean> {
  if (typed.every((text) => text === '')) return true;

  return confirm({
    icon: 'trash-outline',
    title: `Remove ${title}?`,
    message: 'What you entered on this line will be lost.',
    confirmLabel: 'Remove',
    danger: true,
  });
}

import { formatInstant } from '@triplicate/domain/values/dates';
import type { Decimal } from '@triplicate/domain/values/decimal';
import { formatMoney } from '@triplicate/domain/values/money';
import { useViewer } from '@/context/ViewerContext';

/** Prints times and money in the company's time zone and currency. */
export function useFormats() {
  const { timeZone, currency } = useViewer().company;

  return {
    instant: (instant: string | null) => (instant ? formatInstant(instant, timeZone) : ''),
    money: (amount: Decimal | null) => formatMoney(amount, currency),
  };
}

import type { Trade } from '@triplicate/domain/lists/entries';
import { NamedOptions, Select } from '@/components/Fields';
import { useTradeChoices } from '@/hooks/useLists';

interface Props {
  label: string;
  noneLabel: string;
  /** Offers this project's own trades beside the company's. */
  projectId?: string;
  value: string | null | undefined;
  onPick(trade: Trade | undefined): void;
}

export function TradeSelect({ label, noneLabel, projectId, value, onPick }: Props) {
  const { data = [], error } = useTradeChoices(projectId);
  const trades = data.filter((trade) => trade.active || trade.id === value);

  return (
    <Select
      label={label}
      error={error?.message}
      value={value ?? ''}
      onChange={(event) => onPick(trades.find(({ id }) => id === event.target.value))}
    >
      <option value="">{noneLabel}</option>
      <NamedOptions of={trades} />
    </Select>
  );
}

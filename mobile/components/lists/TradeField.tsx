import type { Trade } from '@triplicate/domain/lists/entries';
import { entriesOnOffer } from '@triplicate/domain/lists/prices';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import type { FieldProps } from '@/components/fields/Field';
import { PressField } from '@/components/fields/PressField';
import { PickerSheet } from '@/components/PickerSheet';
import { useTrades } from '@/hooks/useLists';

interface Props extends FieldProps {
  projectId: string;
  tradeName: string;
  onPick(trade: Trade): void;
}

export function TradeField({ projectId, tradeName, onPick, ...field }: Props) {
  const trades = entriesOnOffer(useTrades(projectId));
  const [picking, setPicking] = useState(false);
  const [search, setSearch] = useState('');

  function close() {
    setPicking(false);
    setSearch('');
  }

  function pick(trade: Trade) {
    close();
    onPick(trade);
  }

  return (
    <>
      <PressField
        {...field}
        icon="hammer-outline"
        text={tradeName}
        placeholder="Pick a trade"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title="Trades"
          search={search}
          onSearch={setSearch}
          items={trades.filter((trade) => matchesSearch(search, trade.name))}
          describe={(trade) => ({ label: trade.name })}
          emptyMessage="There are no trades yet. Ask the office to add them."
          onPick={pick}
          onClose={close}
        />
      )}
    </>
  );
}

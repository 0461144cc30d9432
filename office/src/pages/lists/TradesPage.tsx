import type { Trade } from '@triplicate/domain/lists/entries';
import { useState } from 'react';
import { EntryCells, PriceCell } from '@/components/lists/EntryCells';
import { ListPage } from '@/components/lists/ListPage';
import { SortTh } from '@/components/lists/SortTh';
import { TradeDialog } from '@/components/lists/TradeDialog';
import { Td } from '@/components/Table';
import { useFormats } from '@/hooks/useFormats';
import { useListFilter } from '@/hooks/useListFilter';
import { useTrades } from '@/hooks/useLists';

const head = (
  <>
    <SortTh by="name" label="Name" />
    <SortTh by="regularRate" label="Regular rate" numeric />
    <SortTh by="overtimeRate" label="Overtime rate" numeric />
  </>
);

export default function TradesPage() {
  const trades = useTrades(useListFilter());
  const [dialog, setDialog] = useState<{ trade?: Trade } | null>(null);
  const { money } = useFormats();

  return (
    <div>
      <ListPage kind="trades" query={trades} head={head} onAdd={() => setDialog({})}>
        {({ overridden, ...trade }) => (
          <>
            <Td className="font-medium">{trade.name}</Td>
            <PriceCell
              price={money(trade.regularRate)}
              overridden={overridden && money(overridden.regularRate)}
            />
            <PriceCell
              price={money(trade.overtimeRate)}
              overridden={overridden && money(overridden.overtimeRate)}
            />
            <EntryCells kind="trades" entry={trade} onEdit={() => setDialog({ trade })} />
          </>
        )}
      </ListPage>
      {dialog && <TradeDialog {...dialog} onClose={() => setDialog(null)} />}
    </div>
  );
}

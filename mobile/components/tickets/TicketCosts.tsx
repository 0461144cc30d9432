import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { amountOf, costLinesOf, costsOf, costTotals } from '@triplicate/domain/tickets/costs';
import type { Lines } from '@triplicate/domain/tickets/lines';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { formatMoney } from '@triplicate/domain/values/money';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { RunningTotals } from '@/components/RunningTotals';
import { Sheet } from '@/components/Sheet';
import { useViewer } from '@/context/ViewerContext';

function Breakdown({ ticket }: { ticket: Lines }) {
  const { currency } = useViewer().company;
  const lines = costLinesOf(ticket);

  return (
    <>
      <RunningTotals totals={costTotals(costsOf(lines), currency)} />
      <Rows>
        {lines.map((line) => (
          <Row
            key={line.key}
            title={line.description}
            summary={`${formatQuantity(line.quantity, line.unit)} × ${formatUnitPrice(line, currency)}`}
            value={formatMoney(amountOf(line), currency)}
          />
        ))}
      </Rows>
    </>
  );
}

/** Prices open in a sheet, so that none is left on a screen that is handed to the client. */
export function TicketCosts({ ticket }: { ticket: Lines }) {
  const [shown, setShown] = useState(false);

  return (
    <>
      <Button
        variant="grey"
        icon="cash-outline"
        label="Show costs"
        onPress={() => setShown(true)}
      />
      {shown && (
        <Sheet title="Costs" onClose={() => setShown(false)}>
          <ScrollView contentContainerClassName="gap-3">
            <Breakdown ticket={ticket} />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

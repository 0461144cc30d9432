import type { Material, Trade } from '@triplicate/domain/lists/entries';
import { listKinds, listWords } from '@triplicate/domain/lists/kinds';
import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { Card } from '@/components/Card';
import { LoadedPages } from '@/components/Loaded';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { useMaterials, useTrades } from '@/hooks/useLists';
import { listPath } from '@/lib/paths';

interface OverridesProps<Entry> {
  label: string;
  heading: string;
  rows: (Entry & { overridden: Entry | null })[];
  priceOf(entry: Entry): string;
}

function Overrides<Entry extends Trade | Material>({
  label,
  heading,
  rows,
  priceOf,
}: OverridesProps<Entry>) {
  return (
    <Table
      label={label}
      head={
        <>
          <Th className="w-full">{heading}</Th>
          <Th numeric>Company</Th>
          <Th numeric>This project</Th>
        </>
      }
    >
      {rows.map((entry) => (
        <tr key={entry.id}>
          <Td>{entry.name}</Td>
          <Td numeric className="text-secondary">
            {entry.overridden && priceOf(entry.overridden)}
          </Td>
          <Td numeric className="font-medium">
            {priceOf(entry)}
          </Td>
        </tr>
      ))}
    </Table>
  );
}

/** Which of the company's rates and prices a project overrides. */
export function ProjectListsCard({ projectId }: { projectId: string }) {
  const trades = useTrades({ projectId, show: 'overrides' });
  const materials = useMaterials({ projectId, show: 'overrides' });
  const { currency } = useViewer().company;
  const { money } = useFormats();

  const ratesOf = (trade: Trade) => `${money(trade.regularRate)} / ${money(trade.overtimeRate)}`;
  const priceOf = (material: Material) => formatUnitPrice(material, currency);

  return (
    <Card
      title="Rates and prices"
      actions={
        <nav aria-label="This project’s lists" className="flex gap-4">
          {listKinds.map((kind) => (
            <TextLink key={kind} to={listPath(kind, projectId)}>
              {listWords[kind].title}
            </TextLink>
          ))}
        </nav>
      }
    >
      <LoadedPages
        query={trades}
        empty={<p className="text-secondary">This project overrides no company rates.</p>}
      >
        {(rows) => (
          <Overrides
            label="Overridden rates"
            heading="Trade (regular / overtime)"
            rows={rows}
            priceOf={ratesOf}
          />
        )}
      </LoadedPages>
      <LoadedPages
        query={materials}
        empty={<p className="text-secondary">This project overrides no material prices.</p>}
      >
        {(rows) => (
          <Overrides label="Overridden prices" heading="Material" rows={rows} priceOf={priceOf} />
        )}
      </LoadedPages>
    </Card>
  );
}

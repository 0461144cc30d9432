import type { Material } from '@triplicate/domain/lists/entries';
import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { useState } from 'react';
import { EntryCells, PriceCell } from '@/components/lists/EntryCells';
import { ListPage } from '@/components/lists/ListPage';
import { MaterialDialog } from '@/components/lists/MaterialDialog';
import { SortTh } from '@/components/lists/SortTh';
import { Pill } from '@/components/Pill';
import { Td } from '@/components/Table';
import { useViewer } from '@/context/ViewerContext';
import { useListFilter } from '@/hooks/useListFilter';
import { useMaterials } from '@/hooks/useLists';

const head = (
  <>
    <SortTh by="name" label="Name" />
    <SortTh by="code" label="Item code" />
    <SortTh by="unit" label="Unit" />
    <SortTh by="unitPrice" label="Price" numeric />
  </>
);

export default function MaterialsPage() {
  const materials = useMaterials(useListFilter());
  const [dialog, setDialog] = useState<{ material?: Material } | null>(null);
  const { currency } = useViewer().company;

  return (
    <div>
      <ListPage kind="materials" query={materials} head={head} onAdd={() => setDialog({})}>
        {({ overridden, ...material }) => (
          <>
            <Td>
              <span className="mr-1 font-medium">{material.name}</span>{' '}
              {material.equipment && <Pill label="Equipment" tone="grey" />}
            </Td>
            <Td>{material.code}</Td>
            <Td>{material.unit}</Td>
            <PriceCell
              price={formatUnitPrice(material, currency)}
              overridden={overridden && formatUnitPrice(overridden, currency)}
            />
            <EntryCells kind="materials" entry={material} onEdit={() => setDialog({ material })} />
          </>
        )}
      </ListPage>
      {dialog && <MaterialDialog {...dialog} onClose={() => setDialog(null)} />}
    </div>
  );
}

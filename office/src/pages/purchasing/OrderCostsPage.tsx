import { totalAmount } from '@triplicate/domain/values/money';
import { IoCartOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { Figure, Figures } from '@/components/Figures';
import { Loaded } from '@/components/Loaded';
import { Meter } from '@/components/Meter';
import { OrdersFrame } from '@/components/purchasing/OrdersFrame';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFormats } from '@/hooks/useFormats';
import { useOrderCosts } from '@/hooks/usePurchaseOrders';

type ProjectCost = NonNullable<ReturnType<typeof useOrderCosts>['data']>[number];

function ReceivedShare({ ordered, received }: ProjectCost) {
  if (Number(ordered) === 0) return null;

  const share = Number(received) / Number(ordered);
  return (
    <div className="flex items-center gap-3 tabular-nums">
      <Meter share={share} className="w-28" />
      {Math.floor(100 * share)}%
    </div>
  );
}

function Costs({ projects }: { projects: ProjectCost[] }) {
  const { money } = useFormats();
  const totalOf = (amount: 'ordered' | 'received' | 'committed') =>
    money(totalAmount(projects.map((project) => project[amount])));

  if (projects.length === 0) {
    return (
      <EmptyState
        icon={IoCartOutline}
        title="Nothing ordered yet"
        message="A project appears here with its first PO."
      />
    );
  }

  return (
    <>
      <Figures>
        <Figure label="Ordered" value={totalOf('ordered')} note="Before tax and freight" />
        <Figure
          label="Received"
          value={totalOf('received')}
          note="All that arrived, at its PO’s prices"
        />
        <Figure
          label="Committed"
          value={totalOf('committed')}
          note="Ordered, with tax and freight"
        />
      </Figures>
      <Table
        label="Cost by project"
        head={
          <>
            <Th>Project</Th>
            <Th numeric>POs</Th>
            <Th numeric>Ordered</Th>
            <Th numeric>Received</Th>
            <Th>Share received</Th>
            <Th numeric>Committed</Th>
          </>
        }
      >
        {projects.map((project) => (
          <tr key={project.projectId}>
            <Td>
              <TextLink to={`/purchase-orders?project=${project.projectId}`}>
                {project.projectName}
              </TextLink>
            </Td>
            <Td numeric>{project.orderCount}</Td>
            <Td numeric>{money(project.ordered)}</Td>
            <Td numeric>{money(project.received)}</Td>
            <Td>
              <ReceivedShare {...project} />
            </Td>
            <Td numeric>{money(project.committed)}</Td>
          </tr>
        ))}
      </Table>
    </>
  );
}

export default function OrderCostsPage() {
  return (
    <OrdersFrame>
      <Loaded query={useOrderCosts()}>{(projects) => <Costs projects={projects} />}</Loaded>
    </OrdersFrame>
  );
}

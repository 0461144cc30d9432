import { useParams } from 'react-router';
import { Loaded } from '@/components/Loaded';
import { DraftChangeOrder } from '@/components/tickets/change-orders/DraftChangeOrder';
import { IssuedChangeOrder } from '@/components/tickets/change-orders/IssuedChangeOrder';
import { useChangeOrderDetail } from '@/hooks/useChangeOrders';

export default function ChangeOrderPage() {
  const { id = '' } = useParams();

  return (
    <Loaded wholePage query={useChangeOrderDetail(id)}>
      {(detail) =>
        detail.order.status === 'draft' ? (
          <DraftChangeOrder key={id} detail={detail} />
        ) : (
          <IssuedChangeOrder key={id} detail={detail} />
        )
      }
    </Loaded>
  );
}

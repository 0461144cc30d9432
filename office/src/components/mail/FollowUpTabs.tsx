import { TabLinks } from '@/components/TabLinks';
import { useFailingMail } from '@/hooks/useFailingMail';

export function FollowUpTabs() {
  const { data, hasNextPage } = useFailingMail();
  const failing = data?.pages.flatMap((page) => page.rows).length ?? 0;
  const count = hasNextPage ? `${failing}+` : failing;

  return (
    <TabLinks
      label="Follow-up"
      tabs={[
        { to: '/follow-up', label: 'Yet to sign' },
        { to: '/follow-up/mail', label: failing > 0 ? `Failing mail (${count})` : 'Failing mail' },
      ]}
    />
  );
}

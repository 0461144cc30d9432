import { TabLinks } from '@/components/TabLinks';
import { useFailingMail } from '@/hooks/useFailingMail';
import { countSoFar } from '@/lib/counts';

export function FollowUpTabs() {
  const count = countSoFar(useFailingMail());

  return (
    <TabLinks
      label="Follow-up"
      tabs={[
        { to: '/follow-up', label: 'Yet to sign' },
        { to: '/follow-up/mail', label: count ? `Failing mail (${count})` : 'Failing mail' },
      ]}
    />
  );
}

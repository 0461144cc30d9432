import { IoMailOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { LoadedPages } from '@/components/Loaded';
import { FailingMailRow } from '@/components/mail/FailingMailRow';
import { FollowUpTabs } from '@/components/mail/FollowUpTabs';
import { Page } from '@/components/Page';
import { HiddenTh, Table, Th } from '@/components/Table';
import { useFailingMail } from '@/hooks/useFailingMail';

export default function FailingMailPage() {
  return (
    <Page title="Follow-up" subtitle="Email that the mail server hasn’t taken, and why.">
      <FollowUpTabs />
      <LoadedPages
        query={useFailingMail()}
        empty={
          <EmptyState
            icon={IoMailOutline}
            title="No mail is failing"
            message="An email that can’t be sent after a few tries appears here, with its cause."
          />
        }
      >
        {(mails) => (
          <Table
            label="Failing mail"
            head={
              <>
                <Th>Email</Th>
                <Th>To</Th>
                <Th>Cause</Th>
                <HiddenTh label="Actions" />
              </>
            }
          >
            {mails.map((mail) => (
              <FailingMailRow key={mail.id} mail={mail} />
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}

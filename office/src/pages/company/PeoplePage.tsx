import { roleLabels, type Person } from '@triplicate/domain/company/person';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { IoPersonAddOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { PeopleTable } from '@/components/company/PeopleTable';
import { PersonDialog } from '@/components/company/PersonDialog';
import { SearchFilter } from '@/components/Filters';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { useFilter } from '@/hooks/useFilter';
import { usePeople } from '@/hooks/usePeople';
import { useProjects } from '@/hooks/useProjects';

export default function PeoplePage() {
  const people = usePeople();
  const projects = useProjects();
  const [search = ''] = useFilter('search');
  const [inviting, setInviting] = useState(false);

  const matches = ({ name, email, role }: Person) =>
    matchesSearch(search, name, email, roleLabels[role]);

  return (
    <Page
      title="People"
      subtitle="Who can sign in. Crew who never sign in belong under Lists."
      actions={
        <>
          <SearchFilter label="Search people" />
          <Button icon={IoPersonAddOutline} onClick={() => setInviting(true)}>
            Invite
          </Button>
        </>
      }
    >
      <Loaded query={projects}>
        {(allProjects) => (
          <>
            <Loaded query={people}>
              {(everyone) => (
                <PeopleTable people={everyone.filter(matches)} projects={allProjects} />
              )}
            </Loaded>
            {inviting && <PersonDialog projects={allProjects} onClose={() => setInviting(false)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

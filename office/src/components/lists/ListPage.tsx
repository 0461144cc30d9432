import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { listKinds, listWords, type ListKind } from '@triplicate/domain/lists/kinds';
import type { ReactNode } from 'react';
import { IoAdd, IoCloudUploadOutline, IoListOutline, IoSearchOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { ButtonLink } from '@/components/ButtonLink';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyState } from '@/components/EmptyState';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Table } from '@/components/Table';
import { TabLinks } from '@/components/TabLinks';
import { useListFilter } from '@/hooks/useListFilter';
import { importPath, listPath } from '@/lib/paths';
import { EntryHeads } from './EntryCells';
import { ListFilters } from './ListFilters';

const OF_COMPANY = 'What the field picks from, on every project.';
const OF_PROJECT = 'What this project adds or overrides.';

function NoEntries({ kind }: { kind: ListKind }) {
  const { projectId, search, show } = useListFilter();

  if (search || show !== 'all') {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title={`No ${kind} match`}
        message="Try other words, or another status."
      />
    );
  }

  return (
    <EmptyState
      icon={IoListOutline}
      title={projectId ? `No ${kind} of its own` : `No ${kind} yet`}
      message="Import the spreadsheet that you already have, or add them one at a time."
    >
      <ButtonLink to={importPath(kind, projectId)}>Import a spreadsheet</ButtonLink>
    </EmptyState>
  );
}

interface Props<Entry> {
  kind: ListKind;
  query: UseInfiniteQueryResult<InfiniteData<{ rows: Entry[]; total: number }>>;
  head: ReactNode;
  onAdd(): void;
  /** The cells of one entry's row. */
  children(entry: Entry): ReactNode;
}

/** What the pages of the three lists share. */
export function ListPage<Entry extends { id: string }>({
  kind,
  query,
  head,
  onAdd,
  children,
}: Props<Entry>) {
  const { projectId } = useListFilter();
  const tabs = listKinds.map((tab) => ({
    to: listPath(tab, projectId),
    label: listWords[tab].title,
  }));

  return (
    <Page
      title="Lists"
      subtitle={projectId ? OF_PROJECT : OF_COMPANY}
      actions={
        <>
          <ExportButtons path={`/api/lists/${kind}/export`} filter={{ projectId }} />
          <ButtonLink
            to={importPath(kind, projectId)}
            variant="outline"
            icon={IoCloudUploadOutline}
          >
            Import
          </ButtonLink>
          <Button icon={IoAdd} onClick={onAdd}>
            Add {listWords[kind].singular}
          </Button>
        </>
      }
    >
      <TabLinks label="Lists" tabs={tabs} />
      <ListFilters kind={kind} total={query.data?.pages[0]?.total} />
      <LoadedPages query={query} empty={<NoEntries kind={kind} />}>
        {(entries) => (
          <Table
            label={listWords[kind].title}
            head={
              <>
                {head}
                <EntryHeads />
              </>
            }
          >
            {entries.map((entry) => (
              <tr key={entry.id}>{children(entry)}</tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}

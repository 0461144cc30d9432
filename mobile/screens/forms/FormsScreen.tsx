import type { StaticScreenProps } from '@react-navigation/native';
import { formBadges, formTitle } from '@triplicate/domain/forms/form';
import { localDateOf } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { View } from 'react-native';
import { DatedList } from '@/components/DatedList';
import { EmptyList } from '@/components/EmptyList';
import { FloatingButton } from '@/components/FloatingButton';
import { FormFilters } from '@/components/forms/FormFilters';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { SyncPill } from '@/components/sync/SyncPill';
import { useDetail } from '@/hooks/useDetail';
import { useFormList } from '@/hooks/useForms';
import { useProject } from '@/hooks/useProjects';
import type { FormFilter } from '@/lib/forms/queries';

export function FormsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const detail = useDetail();
  const project = useProject(projectId);
  const [filter, setFilter] = useState<FormFilter>({ projectId });
  const list = useFormList(filter);

  const { category, status, period, search } = filter;
  const setSearch = (typed: string | undefined) => setFilter({ ...filter, search: typed });
  const isOpen = project?.status === 'active';
  const filtered = Boolean(category || status || period || search);

  const searchButton =
    search === undefined ? (
      <IconButton icon="search-outline" label="Search" onPress={() => setSearch('')} />
    ) : (
      <IconButton icon="close" label="Stop searching" onPress={() => setSearch(undefined)} />
    );

  return (
    <Screen title="Forms" subtitle={project?.name} actions={searchButton}>
      {search !== undefined && (
        <View className="px-4 pb-1">
          <SearchInput autoFocus label="Search forms" value={search} onChange={setSearch} />
        </View>
      )}
      <FormFilters filter={filter} onChange={setFilter} />
      <DatedList
        list={list}
        dateOf={(form) => localDateOf(new Date(form.createdAt))}
        empty={
          <EmptyList
            projectId={projectId}
            what="forms"
            howToStart="Tap + to fill in the first one."
            filtered={filtered}
          />
        }
        renderRow={(form) => (
          <Row
            title={formTitle(form)}
            summary={[form.authorName, form.summary].filter(Boolean).join(' · ')}
            selected={detail.shows(form.id)}
            onPress={() =>
              detail.open(form.status === 'draft' ? 'FormEditor' : 'Form', {
                formId: form.id,
              })
            }
          >
            <Pill {...formBadges[form.status]} />
            {form.recovered && form.status === 'draft' && <Pill tone="violet" label="Recovered" />}
            <SyncPill state={form.syncState} />
          </Row>
        )}
      />
      {isOpen && (
        <FloatingButton label="New" onPress={() => detail.open('TemplatePicker', { projectId })} />
      )}
    </Screen>
  );
}

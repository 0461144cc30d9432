import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  formBadges,
  formStatuses,
  formTitle,
  type FormStatus,
} from '@triplicate/domain/forms/form';
import { categories, categoryLabels, type Category } from '@triplicate/domain/templates/template';
import { localDateOf } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { DatedList } from '@/components/DatedList';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { FloatingButton } from '@/components/FloatingButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SyncPill } from '@/components/sync/SyncPill';
import { useFormList } from '@/hooks/useForms';
import { useProject } from '@/hooks/useProjects';

const NONE_YET = { title: 'No forms yet', message: 'Tap + to fill in the first one.' };
const NONE_MATCH = { title: 'No forms match', message: 'Change the filters to see more.' };

export function FormsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const project = useProject(projectId);
  const [category, setCategory] = useState<Category>();
  const [status, setStatus] = useState<FormStatus>();
  const list = useFormList({ projectId, category, status });

  return (
    <Screen title="Forms" subtitle={project?.name}>
      <FilterChips
        allLabel="All types"
        options={categories}
        labelOf={(option) => categoryLabels[option]}
        value={category}
        onChange={setCategory}
      />
      <FilterChips
        allLabel="Any status"
        options={formStatuses}
        labelOf={(option) => formBadges[option].label}
        value={status}
        onChange={setStatus}
      />
      <DatedList
        list={list}
        dateOf={(form) => localDateOf(new Date(form.createdAt))}
        empty={<EmptyState {...(category || status ? NONE_MATCH : NONE_YET)} />}
        renderRow={(form) => (
          <Row
            title={formTitle(form)}
            summary={[form.authorName, form.summary].filter(Boolean).join(' · ')}
            onPress={() =>
              navigation.navigate(form.status === 'draft' ? 'FormEditor' : 'Form', {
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
      {project?.status === 'active' && (
        <FloatingButton
          label="New"
          onPress={() => navigation.navigate('TemplatePicker', { projectId })}
        />
      )}
    </Screen>
  );
}

import type { Project } from '@triplicate/domain/projects/project';
import { View } from 'react-native';
import { Section } from '@/components/Section';
import { useViewer } from '@/context/ViewerContext';
import { useFormInput } from '@/hooks/useFormInput';
import { usePeople } from '@/hooks/useProjects';
import type { OpenRouting } from '@/hooks/useRouting';
import { ClientOptions } from './ClientOptions';
import { CopyEmailsField } from './CopyEmailsField';
import { PeopleField } from './PeopleField';

export function RoutingFields({ project, routing }: { project: Project; routing: OpenRouting }) {
  const { control } = routing;
  const approverIds = useFormInput(control, 'approverIds');
  const copyUserIds = useFormInput(control, 'copyUserIds');
  const { user } = useViewer();
  const colleagues = usePeople().filter(({ id }) => id !== user.id);

  return (
    <Section title="Approval and copies">
      <View className="-mt-1 gap-5 border-t border-divider pt-5">
        <PeopleField
          label="Approvers"
          hint="All of them must approve. With none, the form is complete once you submit it."
          addLabel="Add approver"
          emptyMessage="There is nobody else on this project’s team."
          fixed={routing.defaults}
          options={routing.addable}
          value={approverIds.value}
          onChange={approverIds.onChange}
        />
        <PeopleField
          label="Copy colleagues"
          hint="The project’s team always gets the completed form."
          addLabel="Add colleague"
          emptyMessage="There is nobody else in your company yet."
          options={colleagues}
          value={copyUserIds.value}
          onChange={copyUserIds.onChange}
        />
        <CopyEmailsField routing={routing} />
        <ClientOptions project={project} control={control} />
      </View>
    </Section>
  );
}

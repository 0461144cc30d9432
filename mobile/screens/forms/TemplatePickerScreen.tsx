import type { StaticScreenProps } from '@react-navigation/native';
import {
  categoryLabels,
  type Category,
  type Template,
} from '@triplicate/domain/templates/template';
import { countOf } from '@triplicate/domain/values/text';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { useStartForm } from '@/hooks/useStartForm';
import { useTemplates } from '@/hooks/useTemplates';

const ICONS: Record<Category, IconName> = {
  safety: 'shield-checkmark-outline',
  pretask: 'list-outline',
  daily: 'today-outline',
  attendance: 'people-outline',
  rfi: 'help-circle-outline',
  other: 'document-text-outline',
};

interface GroupProps {
  title: string;
  templates: Template[];
  onPick(template: Template): void;
}

function TemplateGroup({ title, templates, onPick }: GroupProps) {
  if (templates.length === 0) return null;

  return (
    <Section title={title}>
      <Rows>
        {templates.map((template) => (
          <Row
            key={template.id}
            icon={ICONS[template.category]}
            title={template.name}
            summary={`${categoryLabels[template.category]} · ${countOf(template.fields.length, 'field')}`}
            onPress={() => onPick(template)}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function TemplatePickerScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const templates = useTemplates();
  const start = useStartForm(route.params.projectId);

  return (
    <ScrollScreen title="New form">
      {templates.length === 0 && <Skeleton />}
      <TemplateGroup
        title="Your company’s forms"
        templates={templates.filter(({ companyId }) => companyId)}
        onPick={start}
      />
      <TemplateGroup
        title="Library"
        templates={templates.filter(({ companyId }) => !companyId)}
        onPick={start}
      />
    </ScrollScreen>
  );
}

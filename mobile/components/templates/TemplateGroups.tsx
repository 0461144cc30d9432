import { describeDesign } from '@triplicate/domain/templates/builder';
import type { Category, Template } from '@triplicate/domain/templates/template';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { NotLoadedYet } from '@/components/sync/NotLoadedYet';
import { useTemplates } from '@/hooks/useTemplates';

const ICONS: Record<Category, IconName> = {
  safety: 'shield-checkmark-outline',
  pretask: 'list-outline',
  daily: 'today-outline',
  attendance: 'people-outline',
  rfi: 'help-circle-outline',
  other: 'document-text-outline',
};

interface Props {
  ownTitle: string;
  libraryTitle: string;
  onPick(template: Template): void;
}

/** The company's templates, and the library's below them. */
export function TemplateGroups({ ownTitle, libraryTitle, onPick }: Props) {
  const all = useTemplates();
  if (all.length === 0) return <NotLoadedYet />;

  const groups = [
    { title: ownTitle, templates: all.filter(({ companyId }) => companyId) },
    { title: libraryTitle, templates: all.filter(({ companyId }) => !companyId) },
  ].filter(({ templates }) => templates.length > 0);

  return groups.map(({ title, templates }) => (
    <Section key={title} title={title}>
      <Rows>
        {templates.map((template) => (
          <Row
            key={template.id}
            icon={ICONS[template.category]}
            title={template.name}
            summary={describeDesign(template)}
            onPress={() => onPick(template)}
          />
        ))}
      </Rows>
    </Section>
  ));
}

import { IoAdd } from 'react-icons/io5';
import { ButtonLink } from '@/components/ButtonLink';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { LibraryCard } from '@/components/templates/LibraryCard';
import { TemplateTable } from '@/components/templates/TemplateTable';
import { useTemplates } from '@/hooks/useTemplates';

export default function TemplatesPage() {
  return (
    <Page
      title="Templates"
      subtitle="The forms that the field can fill in."
      actions={
        <ButtonLink to="/templates/new" icon={IoAdd}>
          New template
        </ButtonLink>
      }
    >
      <Loaded query={useTemplates()}>
        {(templates) => (
          <>
            <TemplateTable templates={templates.filter(({ companyId }) => companyId)} />
            <LibraryCard templates={templates.filter(({ companyId }) => !companyId)} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

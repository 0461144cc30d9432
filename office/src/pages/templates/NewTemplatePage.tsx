import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Builder } from '@/components/templates/Builder';
import { useFilter } from '@/hooks/useFilter';
import { useTemplates } from '@/hooks/useTemplates';

export default function NewTemplatePage() {
  const [sourceId] = useFilter('from');

  return (
    <Page title="New template" back={{ to: '/templates', label: 'Templates' }}>
      <Loaded query={useTemplates()}>
        {(templates) => <Builder source={templates.find(({ id }) => id === sourceId)} />}
      </Loaded>
    </Page>
  );
}

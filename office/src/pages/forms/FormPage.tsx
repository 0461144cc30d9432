import { formBadges, formTitle } from '@triplicate/domain/forms/form';
import { useParams } from 'react-router';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { AnswersCard } from '@/components/forms/AnswersCard';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { DetailColumns, Page } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { useFormats } from '@/hooks/useFormats';
import { useFormDetail } from '@/hooks/useForms';

export default function FormPage() {
  const { id = '' } = useParams();
  const formats = useFormats();

  return (
    <Loaded query={useFormDetail(id)}>
      {({ form, template, project }) => (
        <Page
          title={formTitle(form)}
          subtitle={<StatusPills status={formBadges[form.status]} flags={form.flags} />}
          back={{ to: `/forms?project=${project.id}`, label: 'Forms' }}
        >
          <DetailColumns
            aside={
              <>
                <Card title="Details">
                  <Facts>
                    <Fact label="Project">{project.name}</Fact>
                    <Fact label="Submitted by">{form.authorName}</Fact>
                    <Fact label="Submitted">{formats.instant(form.submittedAt)}</Fact>
                  </Facts>
                </Card>
                <HistoryCard recordId={id} />
              </>
            }
          >
            <AnswersCard fields={template.fields} answers={form.values} />
          </DetailColumns>
        </Page>
      )}
    </Loaded>
  );
}

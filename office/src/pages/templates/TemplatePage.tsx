import type { Template } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Select } from '@/components/Fields';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ArchiveButton } from '@/components/templates/ArchiveButton';
import { Builder } from '@/components/templates/Builder';
import { useTemplateVersions } from '@/hooks/useTemplates';

function TemplateDetail({ newest, versions }: { newest: Template; versions: Template[] }) {
  const params = useParams();
  const navigate = useNavigate();
  // A colleague's save changes which is newest, but not which is in the builder.
  const [opened] = useState(newest);
  const shown = versions.find(({ version }) => String(version) === params.version) ?? opened;

  return (
    <Page
      title={newest.name}
      back={{ to: '/templates', label: 'Templates' }}
      actions={
        <>
          <Select
            label="Version"
            hideLabel
            value={shown.version}
            onChange={(event) => navigate(`/templates/${newest.id}/${event.target.value}`)}
          >
            {versions.map(({ version }) => (
              <option key={version} value={version}>
                Version {version}
              </option>
            ))}
          </Select>
          <ArchiveButton template={newest} variant="outline" />
        </>
      }
    >
      {newest.archived && (
        <Notice tone="grey" title="This template is archived">
          Phones don’t offer it for new forms. Forms that were started on it are not affected.
        </Notice>
      )}
      {shown.version < newest.version && (
        <Notice tone="orange" title={`This is version ${shown.version} of ${newest.version}`}>
          Saving brings it back as a new version.
        </Notice>
      )}
      <Builder key={`${params.id}/${params.version}`} source={shown} newest={newest} />
    </Page>
  );
}

export default function TemplatePage() {
  const { id = '' } = useParams();

  return (
    <Loaded wholePage query={useTemplateVersions(id)}>
      {(template) => <TemplateDetail {...template} />}
    </Loaded>
  );
}

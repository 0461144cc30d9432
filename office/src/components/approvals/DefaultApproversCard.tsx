import type { DefaultApprovers } from '@triplicate/domain/approvals/approvers';
import { worksInOffice } from '@triplicate/domain/auth/access';
import { roleLabels, type Person } from '@triplicate/domain/company/person';
import type { Project } from '@triplicate/domain/projects/project';
import type { Template } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { IoCheckmarkDoneOutline, IoCreateOutline } from 'react-icons/io5';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckboxList } from '@/components/CheckboxList';
import { Dialog } from '@/components/Dialog';
import { Loaded } from '@/components/Loaded';
import { useViewer } from '@/context/ViewerContext';
import {
  useDefaultApprovers,
  usePossibleApprovers,
  useSetDefaultApprovers,
} from '@/hooks/useApprovals';
import { useTemplates } from '@/hooks/useTemplates';

interface RowProps {
  projectId: string;
  template: Pick<Template, 'id' | 'name'>;
  possible: Person[];
}

function ApproversDialog(props: RowProps & { approvers: Person[]; onClose(): void }) {
  const { projectId, template, possible, approvers, onClose } = props;
  const save = useSetDefaultApprovers();
  const [approverIds, setApproverIds] = useState(approvers.map(({ id }) => id));

  const options = possible.map(({ id, name, role }) => ({
    id,
    label: name,
    hint: roleLabels[role],
  }));

  return (
    <Dialog
      icon={IoCheckmarkDoneOutline}
      title={`${template.name} approvers`}
      message="They approve each one submitted from now on, except their own."
      confirmLabel="Save"
      action={save}
      onConfirm={() =>
        save.mutate({ projectId, templateId: template.id, approverIds }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <CheckboxList
        label="Approvers"
        options={options}
        emptyMessage="Add people to the project’s team first."
        value={approverIds}
        onChange={setApproverIds}
      />
    </Dialog>
  );
}

function TemplateRow({ routes, ...row }: RowProps & { routes: DefaultApprovers[] }) {
  const { template, possible } = row;
  const canEdit = worksInOffice(useViewer());
  const [editing, setEditing] = useState(false);

  const namedIds = routes.find(({ templateId }) => templateId === template.id)?.approverIds ?? [];
  const approvers = possible.filter(({ id }) => namedIds.includes(id));

  return (
    <li className="flex items-center gap-3 py-2">
      <div className="min-w-0 flex-1">
        <p className="font-medium">{template.name}</p>
        <p className="text-secondary">
          {approvers.map(({ name }) => name).join(', ') || 'No approval needed'}
        </p>
        {approvers.length < namedIds.length && (
          <p className="text-xs text-orange">An approver has left the project, and is skipped.</p>
        )}
      </div>
      {canEdit && (
        <IconButton
          icon={IoCreateOutline}
          label={`Change ${template.name} approvers`}
          onClick={() => setEditing(true)}
        />
      )}
      {editing && (
        <ApproversDialog {...row} approvers={approvers} onClose={() => setEditing(false)} />
      )}
    </li>
  );
}

function TemplateRows({ projectId, possible }: Omit<RowProps, 'template'>) {
  const defaults = useDefaultApprovers(projectId);
  const templates = useTemplates().data?.filter(({ archived }) => !archived);

  return (
    <Loaded query={defaults}>
      {(routes) => (
        <ul className="divide-y divide-divider">
          {templates?.map((template) => (
            <TemplateRow
              key={template.id}
              projectId={projectId}
              template={template}
              possible={possible}
              routes={routes}
            />
          ))}
        </ul>
      )}
    </Loaded>
  );
}

export function DefaultApproversCard({ project }: { project: Project }) {
  return (
    <Card title="Default approvers">
      <p className="text-secondary">Authors can add approvers to a form, but can’t drop these.</p>
      <Loaded query={usePossibleApprovers(project)}>
        {(possible) => <TemplateRows projectId={project.id} possible={possible} />}
      </Loaded>
    </Card>
  );
}

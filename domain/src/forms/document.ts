import { decisionBadges, latestRound, type Approval } from '../approvals/approval.ts';
import type { Company } from '../company/company.ts';
import {
  letterheadOf,
  signatureBlocks,
  type Block,
  type PrintedDocument,
} from '../documents/document.ts';
import { projectTitle, type Project } from '../projects/project.ts';
import type { Signature } from '../signatures/signature.ts';
import type { Template } from '../templates/template.ts';
import { formatInstant } from '../values/dates.ts';
import { formBadges, formTitle, type Form } from './form.ts';
import { answerBlocks } from './printed-answers.ts';

interface PrintedForm {
  form: Form;
  template: Template;
  /** Null on a phone that has lost the project and still holds the form. */
  project: Project | null;
  company: Company;
  approvals: Approval[];
  clientSignatures: Omit<Signature, 'snapshot'>[];
}

function factsOf({ form, project, company }: PrintedForm) {
  const facts = [
    { label: 'Project', text: project ? projectTitle(project) : '' },
    { label: 'Site', text: project?.address ?? '' },
    { label: 'Client', text: project?.clientName ?? '' },
    { label: 'Filled in by', text: form.authorName },
    {
      label: 'Submitted',
      text: form.submittedAt ? formatInstant(form.submittedAt, company.timeZone) : '',
    },
  ];

  return facts.filter(({ text }) => text !== '');
}

function reasonBlocks({ voidReason, rejectReason }: Form): Block[] {
  if (voidReason) return [{ type: 'answer', label: 'Why it is void', text: voidReason }];
  if (rejectReason) return [{ type: 'answer', label: 'Why it was rejected', text: rejectReason }];
  return [];
}

function rfiAnswerBlocks({ rfiAnswer }: Form, timeZone: string): Block[] {
  if (!rfiAnswer) return [];

  return [
    { type: 'heading', text: 'Answer to this RFI' },
    { type: 'answer', label: 'Answer', text: rfiAnswer.text },
    { type: 'answer', label: 'Answered by', text: rfiAnswer.answeredBy },
    { type: 'answer', label: 'Recorded', text: formatInstant(rfiAnswer.answeredAt, timeZone) },
  ];
}

function approvalBlocks(round: Approval[], timeZone: string): Block[] {
  if (round.length === 0) return [];

  const columns = [{ label: 'Approver' }, { label: 'Decision' }, { label: 'Time' }];
  const rows = round.map(({ approverName, decision, decidedAt }) => [
    approverName,
    decisionBadges[decision].label,
    decidedAt ? formatInstant(decidedAt, timeZone) : '',
  ]);
  return [{ type: 'table', label: 'Approvals', columns, rows }];
}

function signOffBlocks({ form, company, approvals, clientSignatures }: PrintedForm): Block[] {
  const blocks = [
    ...approvalBlocks(latestRound(form, approvals), company.timeZone),
    ...signatureBlocks('Client signature', clientSignatures, company.timeZone),
  ];
  return blocks.length > 0 ? [{ type: 'heading', text: 'Sign-off' }, ...blocks] : [];
}

/** What a form's PDF, its preview on the phone and the client's signing page all say. */
export function formDocument(printed: PrintedForm): PrintedDocument {
  const { form, template, company } = printed;

  return {
    company: letterheadOf(company),
    title: formTitle(form),
    status: formBadges[form.status],
    facts: factsOf(printed),
    blocks: [
      ...reasonBlocks(form),
      ...answerBlocks(template.fields, form.values, company),
      ...rfiAnswerBlocks(form, company.timeZone),
      ...signOffBlocks(printed),
    ],
  };
}

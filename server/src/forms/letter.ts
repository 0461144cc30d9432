import { formTitle } from '@triplicate/domain/forms/form';
import { officePathOf } from '@triplicate/domain/history/history';
import { formatInstant } from '@triplicate/domain/values/dates';
import type { Settings } from '../settings.ts';
import type { FormDetail } from './queries.ts';

/** What every email about a form has. `news` follows the form's title: "was rejected". */
export function letterAbout({ form, project, company }: FormDetail, news: string) {
  const heading = `${formTitle(form)} ${news}`;
  const facts = [
    { label: 'About', value: form.summary },
    { label: 'Project', value: `${project.name} (${project.number})` },
    { label: 'Submitted by', value: form.authorName },
    {
      label: 'Submitted',
      value: formatInstant(form.submittedAt ?? form.createdAt, company.timeZone),
    },
  ];

  return {
    subject: `${heading} · ${project.name}`,
    sender: company.name,
    heading,
    facts: facts.filter(({ value }) => value !== ''),
  };
}

export function formButton(
  { PUBLIC_URL }: Settings,
  { form }: FormDetail,
  label = 'Open the form',
) {
  return { label, url: PUBLIC_URL + officePathOf('form', form.id) };
}

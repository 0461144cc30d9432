import { formTitle } from '@triplicate/domain/forms/form';
import { formatInstant } from '@triplicate/domain/values/dates';
import { headed, officeUrlOf, projectFact } from '../mail/wording.ts';
import type { Settings } from '../settings.ts';
import type { FormDetail } from './queries.ts';

/** What every email about a form has. `news` follows the form's title: "was rejected". */
export function letterAbout({ form, project, company }: FormDetail, news: string) {
  const facts = [
    { label: 'About', value: form.summary },
    projectFact(project),
    { label: 'Submitted by', value: form.authorName },
    {
      label: 'Submitted',
      value: formatInstant(form.submittedAt ?? form.createdAt, company.timeZone),
    },
  ];

  return {
    ...headed(`${formTitle(form)} ${news}`, { company, project }),
    facts: facts.filter(({ value }) => value !== ''),
  };
}

export function formButton(settings: Settings, { form }: FormDetail, label = 'Open the form') {
  return { label, url: officeUrlOf(settings, 'form', form.id) };
}

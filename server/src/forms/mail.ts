import { formTitle } from '@triplicate/domain/forms/form';
import { officePathOf } from '@triplicate/domain/history/history';
import { formatInstant } from '@triplicate/domain/values/dates';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { getFormDetail } from './queries.ts';

const formCompleted: Composer = async ({ db, settings }, mail) => {
  const { form, project, company } = await getFormDetail(db, recordIdOf(mail));

  return {
    subject: `${formTitle(form)} is complete · ${project.name}`,
    sender: company.name,
    heading: `${formTitle(form)} is complete`,
    paragraphs: form.summary ? [form.summary] : [],
    facts: [
      { label: 'Project', value: `${project.name} (${project.number})` },
      { label: 'Submitted by', value: form.authorName },
      {
        label: 'Submitted',
        value: formatInstant(form.submittedAt ?? form.createdAt, company.timeZone),
      },
    ],
    button: { label: 'Open the form', url: settings.PUBLIC_URL + officePathOf('form', form.id) },
  };
};

export const formMail = { formCompleted };

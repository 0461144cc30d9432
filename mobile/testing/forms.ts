import { screen } from '@testing-library/react-native';
import { newTemplate } from '../../dev/fixtures/forms.ts';
import { newEmployee, newMaterial } from '../../dev/fixtures/lists.ts';
import { newPhone, tap } from './app';

/** A phone with a project, its lists, and a template of these fields called "Site check". */
export function phoneWithTemplate(fields) {
  const phone = newPhone();
  const { server } = phone;
  const template = newTemplate(server.viewer.company.id, fields);

  server.publish('template', template);
  server.publish('material', newMaterial('EMT conduit'));
  for (const name of ['José Peña', 'Alex Kim']) server.publish('employee', newEmployee(name));

  return { ...phone, template, project: server.addProject() };
}

/** The same, with a new form open in the editor. */
export async function startFormOf(...fields) {
  const phone = phoneWithTemplate(fields);
  await phone.openSignedIn();
  await tap(/Harbor View Clinic/, /^Forms/, 'New', /Site check/);
  return phone;
}

/** Submits the open form, and gives its answers as the server stored them. */
export async function submittedAnswers(server) {
  await tap('Submit');
  await screen.findByText('synced');
  return server.recordsOf('form')[0].values;
}

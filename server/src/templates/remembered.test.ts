import { field } from '@triplicate/domain/templates/fields';
import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { storeTemplate } from '../../../dev/fixtures/stored-forms.ts';
import { formChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('refuses another company a template that its owner has just used', async () => {
  const owner = await staffedCompany(server);
  const other = await staffedCompany(server);
  const template = await storeTemplate(owner.company, [field('text', 'notes', 'Notes')]);
  await owner.foreman.send(formChange(owner.project.id, template, { notes: 'Ours' }));

  const [result] = await other.foreman.push([formChange(other.project.id, template, {})]);

  expect(result.message).toBe('This form’s template doesn’t exist.');
});

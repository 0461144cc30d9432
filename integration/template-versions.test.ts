import { field } from '@triplicate/domain/templates/fields';
import { expect, it } from 'vitest';
import { startForm, submitForm } from '@/lib/forms/drafts';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { storeTemplate } from '../dev/fixtures/stored-forms.ts';
import { testServer } from '../server/testing/server.ts';
import { phoneOf } from './phone.ts';

const server = await testServer();

it.each([
  ['before', async () => {}],
  ['after', (phone) => phone.sync()],
])(
  'submits a draft under its own version, %s the phone hears of a newer one',
  async (_when, meanwhile) => {
    const { company, foreman, manager, project } = await staffedCompany(server);
    const first = await storeTemplate(company, [field('text', 'notes', 'Notes')]);
    const phone = await phoneOf(server, foreman);
    const draft = startForm(phone.account, project.id, first);
    await storeTemplate(company, [field('number', 'depth', 'Depth', { required: true })], {
      id: first.id,
      version: 2,
    });

    await meanwhile(phone);
    submitForm(phone.account, draft, { notes: 'Trench shored' });
    await phone.sync();

    expect(await manager.get(`/api/forms/${draft.id}`)).toMatchObject({
      form: { status: 'submitted', values: { notes: 'Trench shored' } },
      template: { version: 1, fields: [{ label: 'Notes' }] },
    });
  },
);

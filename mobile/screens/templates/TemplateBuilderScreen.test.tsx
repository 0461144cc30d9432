import { screen } from '@testing-library/react-native';
import { field } from '@triplicate/domain/templates/fields';
import { moveAppTo, newPhone, passTime, tap, type } from '@/testing/app';
import { newTemplate } from '../../../dev/fixtures/forms.ts';

const TO_THE_PICKER = [/Harbor View Clinic/, /^Forms/, 'New'];

async function openPickerAs(role) {
  const phone = newPhone();
  phone.server.viewer.user.role = role;
  phone.server.addProject();
  await phone.openSignedIn();
  await tap(...TO_THE_PICKER);
  return phone;
}

async function startTemplate(...kinds) {
  const phone = await openPickerAs('admin');
  await tap('Build or edit templates', 'Start blank');
  await type('Name', 'Hot work permit');
  for (const kind of kinds) await tap('Add field', kind);
  return phone;
}

function fieldNames() {
  const bins = screen.getAllByRole('button', { name: /^Remove / });
  return bins.map((bin) => bin.props.accessibilityLabel.replace('Remove ', ''));
}

it('offers the builder only to admins', async () => {
  await openPickerAs('office');
  await screen.findByText('Library');

  expect(screen.queryByText('Build or edit templates')).toBeNull();
});

it('starts from a library template with its fields', async () => {
  await openPickerAs('admin');

  await tap('Build or edit templates', /Daily report/);

  expect(fieldNames()).toContain('Work completed');
});

it('refuses an empty label beside its field', async () => {
  await startTemplate('Number');

  await tap('Save');

  expect(screen.getByLabelText('Label')).toHaveProp('accessibilityHint', 'Enter a label');
});

it('unfolds a choice that has no options', async () => {
  await startTemplate('Choice');
  await type('Label', 'Result');

  await tap('Collapse Result', 'Save');

  expect(screen.getByText('Add at least one option')).toBeVisible();
});

it('keeps a choice’s options while another kind is tried', async () => {
  await startTemplate('Choice');
  await type('Options, one to a line', 'Pass');

  await tap('Kind: Choice', 'Number', 'Kind: Number', 'Multiple choice');

  expect(screen.getByLabelText('Options, one to a line')).toHaveDisplayValue('Pass');
});

it('moves a field with the arrows on its card', async () => {
  await startTemplate('Date', 'Photos');

  await tap('Move Date down');

  expect(fieldNames()).toEqual(['Photos', 'Date']);
});

it('goes back from reordering to the reordered template', async () => {
  await startTemplate('Date', 'Time', 'Photos');

  await tap('Reorder', 'Move Photos up', 'Move Photos up', 'Back');

  expect(fieldNames()).toEqual(['Photos', 'Date', 'Time']);
});

it('removes a field after asking', async () => {
  await startTemplate('Date', 'Photos');

  await tap('Remove Date', 'Remove');

  expect(fieldNames()).toEqual(['Photos']);
});

describe('an unsaved template', () => {
  /** The memory server has no route for templates, so this one takes each save as it comes. */
  function acceptSaves({ device, server }) {
    const saves = [];
    device.fetch = async (url, init) => {
      if (!url.endsWith('/api/templates')) return server.fetch(url, init);

      const save = JSON.parse(init.body);
      saves.push(save);
      return Response.json({ ...newTemplate(server.viewer.company.id, []), ...save.design });
    };
    return saves;
  }

  it('outlives a killed app', async () => {
    const phone = await startTemplate('Date', 'Photos');
    await passTime(5000);

    await phone.restart();
    await tap(...TO_THE_PICKER, 'Build or edit templates', 'Start blank');

    expect(fieldNames()).toEqual(['Date', 'Photos']);
  });

  it('is kept on leaving the builder', async () => {
    await startTemplate();

    await tap('Back', 'Start blank');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hot work permit');
  });

  it('opens from Settings', async () => {
    const phone = await startTemplate();
    await passTime(5000);
    await phone.restart();

    await tap('Settings', 'Draft: Hot work permit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hot work permit');
  });

  it('can be deleted', async () => {
    await startTemplate();
    await passTime(5000);

    await tap('Delete draft', 'Delete', 'Start blank');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('is forgotten once the server has it', async () => {
    acceptSaves(await startTemplate('Date'));
    await type('Label', 'Day');

    await tap('Save', 'Start blank');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('still names the version that it began from, after a newer one has synced', async () => {
    const phone = await openPickerAs('admin');
    const template = newTemplate(phone.server.viewer.company.id, [field('date', 'day', 'Day')]);
    phone.server.publish('template', template);
    await moveAppTo('active');
    await tap('Build or edit templates', /Site check/);
    await type('Name', 'Morning check');
    await tap('Back');
    phone.server.publish('template', { ...template, version: 2, name: 'Site walk' });
    await moveAppTo('active');
    const saves = acceptSaves(phone);

    await tap(/Site walk/, 'Save');
    await screen.findByText('Morning check saved');

    expect(saves).toMatchObject([{ id: template.id, baseVersion: 1 }]);
  });
});

describe('saving in airplane mode', () => {
  async function saveOffline() {
    const phone = await startTemplate('Short text');
    await type('Label', 'Fire watch');
    await phone.setOnline(false);
    await tap('Save');
    await screen.findByText('Couldn’t save the template');
  }

  it('says that it needs a connection', async () => {
    await saveOffline();

    expect(await screen.findByText('Saving a template needs a connection')).toBeVisible();
  });

  it('keeps what was typed', async () => {
    await saveOffline();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Fire watch');
  });
});

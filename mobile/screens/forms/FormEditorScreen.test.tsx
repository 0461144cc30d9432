import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { forms } from '@/lib/forms/tables';
import { moveAppTo, passTime, signedInAccount, storedRows, tap, type } from '@/testing/app';
import { startDailyReport } from '@/testing/daily-report';

const storedWork = () => storedRows(forms)[0].values.work;

describe('a report with two photos, submitted in airplane mode', () => {
  async function submitOffline() {
    const phone = await startDailyReport();
    await phone.setOnline(false);
    await type('Work completed', 'Pulled feeders');
    await tap('Add photo', 'Camera', 'Add photo', 'Gallery');
    await screen.findByLabelText('Photo 2');
    await tap('Submit');
    return phone;
  }

  it('shows pending', async () => {
    await submitOffline();

    expect(await screen.findByText('pending')).toBeVisible();
  });

  it('is on the server once it shows synced', async () => {
    const { server, setOnline } = await submitOffline();

    await setOnline(true);
    await screen.findByText('synced');

    const photos = [...server.files.keys()].map((id) => expect.objectContaining({ id }));
    expect(photos).toHaveLength(2);
    expect(server.recordsOf('form')).toMatchObject([
      {
        status: 'submitted',
        values: { work: 'Pulled feeders', photos: expect.arrayContaining(photos) },
      },
    ]);
  });
});

it('blocks a submit at the empty required field', async () => {
  await startDailyReport();

  await tap('Submit');

  expect(await screen.findByRole('alert', { name: 'Work completed is required' })).toBeVisible();
  expect(screen.getByLabelText('Work completed')).toHaveProp(
    'className',
    expect.stringContaining('bg-invalid'),
  );
});

it('makes one record of three quick taps on Submit', async () => {
  const { server } = await startDailyReport();
  await type('Work completed', 'Pulled feeders');
  const submit = screen.getByRole('button', { name: 'Submit' });

  await act(async () => {
    for (let taps = 0; taps < 3; taps++) await fireEvent.press(submit);
  });

  await screen.findByText('synced');
  expect(server.recordsOf('form')).toHaveLength(1);
});

it.each([
  ['after five seconds', () => passTime(5000)],
  ['on going to the background', () => moveAppTo('background')],
  ['on leaving', () => tap('Back')],
])('saves the draft %s', async (_when, happen) => {
  await startDailyReport();
  await type('Work completed', 'Half a sentence');

  await happen();

  expect(storedWork()).toBe('Half a sentence');
});

it('saves the draft before the camera opens', async () => {
  const { device } = await startDailyReport();
  device.camera.take = () => new Promise(() => {});
  await type('Work completed', 'Half a sentence');

  await tap('Add photo', 'Camera');

  expect(storedWork()).toBe('Half a sentence');
});

describe('when the disk is full during an autosave', () => {
  async function typeWithNoRoom() {
    await startDailyReport();
    await type('Work completed', 'Saved in time');
    await passTime(5000);

    // SQLite takes this as "no more pages than there are now".
    signedInAccount().db.run(sql`pragma max_page_count = 1`);
    await type('Work completed', 'é'.repeat(10_000));
    await passTime(5000);
  }

  it('tells the user', async () => {
    await typeWithNoRoom();

    expect(screen.getByText('Couldn’t save your draft')).toBeOnTheScreen();
  });

  it('keeps the last saved draft whole', async () => {
    await typeWithNoRoom();

    expect(storedWork()).toBe('Saved in time');
  });
});

it('deletes a synced draft from the server too', async () => {
  const { server } = await startDailyReport();
  await tap('Save draft');
  await screen.findByText('synced');

  await tap(/Daily report/, 'Delete draft', 'Delete');

  await waitFor(() => expect(server.recordsOf('form')).toEqual([]));
});

describe('discarding a refused draft from inside its editor', () => {
  async function discardInEditor() {
    const phone = await startDailyReport();
    await tap('Add photo', 'Camera');
    await screen.findByLabelText('Photo 1');
    phone.device.fetch = async (url, init) =>
      url.endsWith('/push')
        ? Response.json({ message: 'Not today.' }, { status: 403 })
        : phone.server.fetch(url, init);
    await tap('Save draft');
    await screen.findByText('error');

    await tap(/Daily report/, 'Discard', 'Discard');
    return phone;
  }

  it('closes the editor', async () => {
    await discardInEditor();

    await waitFor(() => expect(screen.queryByLabelText('Work completed')).toBeNull());
  });

  it('removes its photo from the device', async () => {
    const { disk } = await discardInEditor();

    await waitFor(() => expect(disk.size).toBe(0));
  });
});

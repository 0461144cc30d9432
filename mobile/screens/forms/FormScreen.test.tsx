import { screen, waitFor } from '@testing-library/react-native';
import { tap, type } from '@/testing/app';
import { phoneOnTeam } from '@/testing/approvals';

async function open(phone) {
  await phone.openProject();
  await tap(/^Forms/, /Daily report #7/);
  return phone;
}

function openOwn(details) {
  const phone = phoneOnTeam();
  phone.publishForm(phone.dana, details);
  return open(phone);
}

describe('a rejected form', () => {
  function openRejected(author = 'dana') {
    const phone = phoneOnTeam();
    const rejected = {
      status: 'rejected',
      rejectReason: 'Wrong date',
      approverIds: [phone.omar.id],
    };
    const form = phone.publishForm(phone[author], rejected);
    phone.publishApproval(form, phone.omar, { decision: 'rejected', reason: 'Wrong date' });
    return open(phone);
  }

  it('shows its author the reason', async () => {
    await openRejected();

    expect(
      await screen.findByRole('alert', { name: /Rejected by Omar Haddad.*Wrong date/ }),
    ).toBeVisible();
  });

  it('can be edited by its author only', async () => {
    await openRejected('maria');

    await screen.findByText('Wrong date');
    expect(screen.queryByRole('button', { name: /Edit/ })).toBeNull();
  });

  it('can’t be deleted', async () => {
    await openRejected();

    await tap('Edit and resubmit');

    await screen.findByLabelText('Work completed');
    expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
  });

  it('still reads as submitted while its edits are half made', async () => {
    await openRejected();
    await tap('Edit and resubmit');
    await type('Work completed', 'Half rewritten');

    await tap('Save draft', /Daily report #7/);

    expect(await screen.findByText('Edits not resubmitted')).toBeVisible();
    expect(screen.getByText('Pulled feeders')).toBeVisible();
  });

  it('goes back to its approvers with the edits that were saved earlier', async () => {
    const { server } = await openRejected();
    await tap('Edit and resubmit');
    await type('Work completed', 'Rewritten');
    await tap('Save draft', /Daily report #7/);

    await tap('Edit and resubmit', 'Submit');

    await waitFor(() =>
      expect(server.recordsOf('form')).toMatchObject([
        { number: 7, round: 2, status: 'in_approval', summary: 'Rewritten' },
      ]),
    );
  });
});

it('shows why a form is void', async () => {
  await openOwn({ status: 'void', voidReason: 'Entered twice' });

  expect(await screen.findByText('Entered twice')).toBeVisible();
});

it('shows an RFI’s answer and who gave it', async () => {
  const rfiAnswer = {
    text: 'Move the duct.',
    answeredBy: 'Lena Ortiz',
    answeredAt: '2027-01-08T09:00:00.000Z',
  };

  await openOwn({ category: 'rfi', rfiAnswer });

  expect(
    await screen.findByRole('alert', { name: /Answered by Lena Ortiz.*Move the duct/ }),
  ).toBeVisible();
});

it('previews the PDF with no connection', async () => {
  const { device, setOnline } = await openOwn();
  const preview = jest.spyOn(device.printing, 'preview');
  await setOnline(false);

  await tap('Preview PDF');

  await waitFor(() =>
    expect(preview).toHaveBeenCalledWith(expect.stringContaining('Pulled feeders')),
  );
});

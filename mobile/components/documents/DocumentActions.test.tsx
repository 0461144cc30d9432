import { screen, waitFor } from '@testing-library/react-native';
import { TINY_PICTURE } from '@/dev/node/device';
import { newPhone, tap, type } from '@/testing/app';

async function openReportWithPhotoOffline() {
  const phone = newPhone();
  phone.device.printing = { preview: jest.fn(), sharePdf: jest.fn() };
  phone.server.addProject();
  await phone.openSignedIn();
  await phone.setOnline(false);

  await tap(/Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  await type('Work completed', 'Pulled feeders');
  await tap('Add photo', 'Camera');
  await screen.findByLabelText('Photo 1');
  await tap('Submit');
  await screen.findByText('Submitted');
  await tap(/Pulled feeders/);
  return phone;
}

it('previews a form offline, with its photo in the page', async () => {
  const { device } = await openReportWithPhotoOffline();

  await tap('Preview PDF');

  await waitFor(() =>
    expect(device.printing.preview).toHaveBeenCalledWith(expect.stringContaining(TINY_PICTURE)),
  );
});

it('shares a form under its title', async () => {
  const { device } = await openReportWithPhotoOffline();

  await tap('Share PDF');

  await waitFor(() =>
    expect(device.printing.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('Pulled feeders'),
      'Daily report',
    ),
  );
});

it('asks before sharing without a photo that is not on the device', async () => {
  const { device, disk } = await openReportWithPhotoOffline();
  disk.clear();

  await tap('Share PDF');

  expect(await screen.findByText('Leave out 1 picture?')).toBeVisible();
  expect(device.printing.sharePdf).not.toHaveBeenCalled();
});

it('says so when the PDF can’t be made', async () => {
  const { device } = await openReportWithPhotoOffline();
  device.printing.sharePdf.mockRejectedValue(new Error('No space left'));

  await tap('Share PDF');

  expect(await screen.findByText('The PDF couldn’t be made')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { TINY_PICTURE } from '@/dev/node/device';
import { setSession } from '@/store/sessionStore';
import { signedInAccount, tap, type } from '@/testing/app';
import { startDailyReport } from '@/testing/daily-report';

async function submittedPhotos({ server }) {
  await type('Work completed', 'Pulled feeders');
  await tap('Submit');
  await screen.findByText('synced');
  return server.recordsOf('form')[0].values.photos;
}

function drawDot() {
  return fireEvent(screen.getByLabelText('Drawing area'), 'responderGrant', {
    nativeEvent: { locationX: 5, locationY: 5 },
  });
}

describe('with the camera denied', () => {
  async function tryTheCamera() {
    const { device } = await startDailyReport();
    device.camera.take = async () => 'denied';
    device.openSettings = jest.fn();
    await tap('Add photo', 'Camera');
    await screen.findByText('Triplicate can’t use the camera');
    return device;
  }

  it('still adds a photo from the gallery', async () => {
    await tryTheCamera();

    await tap('Gallery');

    expect(await screen.findByLabelText('Photo 1')).toBeVisible();
  });

  it('links to the settings', async () => {
    const device = await tryTheCamera();

    await tap('Open settings');

    expect(device.openSettings).toHaveBeenCalled();
  });
});

it('stops at twenty photos', async () => {
  const phone = await startDailyReport();
  phone.device.camera.pickFromGallery = async () => Array(25).fill(TINY_PICTURE);

  await tap('Add photo', 'Gallery');
  await screen.findByLabelText('Photo 20');

  expect(await submittedPhotos(phone)).toHaveLength(20);
});

it('sends a caption', async () => {
  const phone = await startDailyReport();
  await tap('Add photo', 'Camera', 'Photo 1');

  await type('Caption', 'Panel 2A');
  await tap('Close photo');

  expect(await submittedPhotos(phone)).toMatchObject([{ caption: 'Panel 2A' }]);
});

it('removes a photo after asking', async () => {
  const phone = await startDailyReport();

  await tap('Add photo', 'Camera', 'Photo 1', 'Remove photo', 'Remove');

  expect(await submittedPhotos(phone)).toBeUndefined();
});

it('sends the original beside its markup', async () => {
  const phone = await startDailyReport();
  await tap('Add photo', 'Camera', 'Photo 1', 'Mark up');

  await drawDot();
  await tap('Save markup', 'Close photo');

  const [{ id, markupId }] = await submittedPhotos(phone);
  expect(new Set(phone.server.files.keys())).toEqual(new Set([id, markupId]));
});

describe('leaving the markup', () => {
  beforeEach(async () => {
    await startDailyReport();
    await tap('Add photo', 'Camera', 'Photo 1', 'Mark up');
  });

  it('asks nothing if nothing was drawn', async () => {
    await tap('Cancel markup');

    expect(screen.getByLabelText('Caption')).toBeVisible();
  });

  it('asks before it drops a drawing', async () => {
    await drawDot();

    await tap('Cancel markup');

    expect(screen.getByText('Discard your drawing?')).toBeVisible();
  });

  it('asks on Android’s back button too', async () => {
    await drawDot();
    const [modal] = screen.container.queryAll((element) => element.type === 'Modal');

    await fireEvent(modal, 'requestClose');

    expect(screen.getByText('Discard your drawing?')).toBeVisible();
  });

  it('goes back to the photo once that is confirmed', async () => {
    await drawDot();

    await tap('Cancel markup', 'Discard');

    expect(screen.getByLabelText('Caption')).toBeVisible();
  });
});

it('loses nothing when Android ends the app behind the camera', async () => {
  const { device, open } = await startDailyReport();
  await type('Work completed', 'Typed before the camera');
  device.camera.take = () => new Promise(() => {});
  await tap('Add photo', 'Camera');

  // With its database closed first, the app gets no last chance to save.
  signedInAccount().close();
  await screen.unmount();
  setSession({ status: 'opening' });
  device.camera.interrupted = async () => [TINY_PICTURE];
  await open();
  await tap(/Harbor View Clinic/, /^Forms/, /Daily report/);

  expect(await screen.findByLabelText('Photo 1')).toBeVisible();
  expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Typed before the camera');
});

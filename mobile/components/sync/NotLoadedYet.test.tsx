import { act, render, screen } from '@testing-library/react-native';
import { useSyncStore } from '@/store/syncStore';
import { NotLoadedYet } from './NotLoadedYet';

afterEach(() => act(async () => useSyncStore.setState(useSyncStore.getInitialState())));

it('shows a skeleton during the first sync', async () => {
  await render(<NotLoadedYet />);

  expect(screen.getByRole('progressbar')).toBeVisible();
});

it.each(['offline', 'failed'])(
  'offers another try after a first sync that ended %s',
  async (outcome) => {
    useSyncStore.setState({ outcome });

    await render(<NotLoadedYet />);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  },
);

import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FloatingButton } from './FloatingButton';

it('stays clear of the system’s buttons on a phone that is on its side', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 24, right: 48, bottom: 0, left: 0 }}>
      <FloatingButton label="New" />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByRole('button', { name: 'New' })).toHaveStyle({ marginRight: 48 });
});

import { screen } from '@testing-library/react-native';
import { field } from '@triplicate/domain/templates/fields';
import { moveAppTo, newPhone } from '@/testing/app';
import { newTemplate } from '../../../dev/fixtures/forms.ts';

it('asks for an update when the server sends what this release can’t read', async () => {
  const { server, openSignedIn } = newPhone();
  await openSignedIn();
  const fields = [field('barcode', 'serial', 'Serial number')];
  server.publish('template', newTemplate(server.viewer.company.id, fields));

  await moveAppTo('active');

  expect(await screen.findByText('Update the app')).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { newPhone, tap } from '@/testing/app';
import { openMaterials } from '@/testing/purchasing';
import { issuedOrder } from '../../../dev/fixtures/purchasing.ts';

function openClosedProject() {
  return openMaterials((server, project) => {
    server.publish('project', { ...project, status: 'closed' });
    server.publish('purchaseOrder', issuedOrder(project.id));
  });
}

it('has no tile in a company without procurement', async () => {
  const phone = newPhone();
  phone.server.addProject();
  phone.server.viewer.company.modules.procurement = false;
  await phone.openSignedIn();

  await tap(/Harbor View Clinic/);

  await screen.findByRole('button', { name: /^Forms/ });
  expect(screen.queryByRole('button', { name: /^Materials/ })).toBeNull();
});

it('offers a foreman a request, and no PO', async () => {
  await openMaterials();

  expect(await screen.findByRole('button', { name: /^New/ })).toHaveAccessibleName('New request');
});

it('takes no request on a closed project', async () => {
  await openClosedProject();

  await screen.findByRole('button', { name: /PO-0001/ });
  expect(screen.queryByRole('button', { name: /^New/ })).toBeNull();
});

it('opens a closed project’s order to read', async () => {
  await openClosedProject();

  await tap(/PO-0001/);

  await screen.findByLabelText('Total: $325.00');
  expect(screen.queryByRole('button', { name: /^Receive/ })).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { tap, type } from '@/testing/app';
import { killAndReopen, openMaterials } from '@/testing/purchasing';
import { newMaterial } from '../../../dev/fixtures/lists.ts';
import { newSupplier } from '../../../dev/fixtures/purchasing.ts';

/** 500 ft, at 142.60 a hundred on the company's list and 120.00 on the project's. */
async function orderConduitOffline() {
  const conduit = newMaterial('EMT conduit', { unit: 'ft', unitPrice: '142.6', per: 100 });
  const phone = await openMaterials((server, project) => {
    server.viewer.user.role = 'office';
    server.publish('supplier', newSupplier());
    server.publish('material', conduit);
    server.publish(
      'material',
      newMaterial('EMT conduit', {
        unit: 'ft',
        unitPrice: '120',
        per: 100,
        projectId: project.id,
        overridesId: conduit.id,
      }),
    );
  });

  await tap('New PO', /^Supplier/, /Narrows/, 'Add material', /EMT conduit/);
  await type('Quantity (ft)', '500');
  return phone;
}

it('totals at the project’s price, with tax and freight', async () => {
  await orderConduitOffline();

  await type('Tax (%)', '10');
  await type('Freight', '45');

  expect(await screen.findByLabelText('Total: $705.00')).toBeVisible();
});

it('blocks an order with a missing price', async () => {
  await orderConduitOffline();

  await type('Price', '');
  await tap('Review');

  expect(await screen.findByRole('alert', { name: 'Enter a price' })).toBeVisible();
});

it('says that it can’t issue with no signal', async () => {
  await orderConduitOffline();

  await tap('Review', 'Issue PO');

  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
});

it('sends the same order again after the app was killed waiting for the answer', async () => {
  const phone = await orderConduitOffline();
  const sent = [];
  phone.device.fetch = (url, { body }) => {
    if (url.endsWith('/purchase-orders')) sent.push(JSON.parse(body));
    return new Promise(() => {});
  };
  await tap('Review', 'Issue PO');

  await killAndReopen(phone);
  await tap('Draft: Purchase order', 'Review', 'Issue PO');

  expect(sent).toEqual([expect.objectContaining({ id: expect.any(String) }), sent[0]]);
});

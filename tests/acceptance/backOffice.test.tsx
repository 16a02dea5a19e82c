import { screen, waitFor } from '@testing-library/react-native';
import { device, launchAppAs } from '../support/device';
import {
  addCard,
  buyProduct,
  createClient,
  createCoach,
  createProduct,
  createSubscriptionProduct,
} from '../support/factories';
import { press, selectOption, typeText } from '../support/gestures';
import { runDueJobs, setServerTime } from '../support/testServer';

async function createStudioWithSale() {
  const coach = await createCoach();
  const client = await createClient(coach);
  const purchase = await buyProduct(client, await createProduct(coach));
  return { coach, client, purchase };
}

test('the coach records a cash sale at a reduced price', async () => {
  const coach = await createCoach();
  const client = await createClient(coach);
  await createProduct(coach);
  await createProduct(coach, { name: '10-class pack', credits: 10, priceCents: 13000 });
  await launchAppAs(coach, `/client/${client.user.id}`);

  await press(/Record a sale/);
  await selectOption('Product', '10-class pack · €130');
  await typeText('Amount received', '119,50 €');
  await press('Record sale');

  await screen.findByText('Sale recorded');
  expect((await client.api.get('/me/purchases')).items).toMatchObject([
    { productName: '10-class pack', amountCents: 11950, paymentKind: 'cash', status: 'paid' },
  ]);
});

test('a client withdraws from a purchase', async () => {
  const { client, purchase } = await createStudioWithSale();
  await launchAppAs(client, `/purchases/${purchase.id}`);

  await press(/Withdraw from this purchase/);
  await press('Confirm withdrawal');

  expect(await screen.findByText('Withdrawal requested on 11 January')).toBeOnTheScreen();
});

test('a withdrawal leads from Insights to its refund', async () => {
  const { coach, client, purchase } = await createStudioWithSale();
  await client.api.post(`/purchases/${purchase.id}/withdrawal`);
  await launchAppAs(coach, '/insights');

  await press(/1 withdrawal to handle/);
  await press(/Camille Roux/);
  await press(/Refund purchase/);
  await press('Refund €75.00');

  await screen.findByText('Purchase refunded');
  expect((await client.api.get(`/purchases/${purchase.id}`)).status).toBe('refunded');
});

test('an overdue payment leads from Insights to its settlement', async () => {
  const coach = await createCoach();
  const client = await createClient(coach);
  const { id: productId } = await createSubscriptionProduct(coach);
  const { id: methodId } = await addCard(client, '4000000000000341');
  await client.api.post('/billing/subscriptions', { productId, methodId });
  await setServerTime('2027-02-11T08:00:00Z');
  await runDueJobs();
  await launchAppAs(coach, '/insights');

  await press(/1 overdue payment/);
  await press(/Camille Roux/);
  await press(/Mark as paid/);
  await press('Record €89.00 as paid');

  await screen.findByText('Payment recorded');
  expect((await client.api.get('/me/subscriptions')).items[0].status).toBe('active');
});

test('Insights shows the revenue', async () => {
  const { coach } = await createStudioWithSale();

  await launchAppAs(coach, '/insights');

  expect(await screen.findByRole('button', { name: 'January 2027: €75' })).toBeOnTheScreen();
});

test('the coach shares the sales export', async () => {
  const { coach } = await createStudioWithSale();
  await launchAppAs(coach, '/exports');

  await press('Share CSV file');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(Buffer.from(device.sharedFiles[0]!.bytes).toString()).toMatch(/^\ufeffDate,.*#2027-0001/s);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchAppAs, readStoredCache, restartApp } from '../support/device';
import {
  addCard,
  buyProduct,
  createClient,
  createCoach,
  createEvent,
  createProduct,
  createSubscriptionProduct,
  type Account,
  type Coach,
} from '../support/factories';
import { openTab, press, typeText } from '../support/gestures';
import { runDueJobs, setServerTime } from '../support/testServer';

const DECLINED_CARD = '4000000000000002';
const TIMEOUT_CARD = '4000000000000119';

let coach: Coach;
let client: Account;
let pack: { id: string; priceCents: number };

beforeEach(async () => {
  coach = await createCoach();
  client = await createClient(coach);
  pack = await createProduct(coach);
});

async function listPurchaseStatuses(): Promise<string[]> {
  return (await client.api.get('/me/purchases')).items.map(({ status }: any) => status);
}

async function enterCard(number: string) {
  await press(/Add a card/);
  await typeText('Card number', number);
  await typeText('Expiry date', '1235');
  await typeText('Security code', '123');
  await press('Save card');
}

async function payWithCard(number: string) {
  await addCard(client, number);
  await launchAppAs(client, `/checkout/${pack.id}`);
  await press('Pay €75.00');
}

async function reconcilePayments() {
  await setServerTime('2027-01-11T08:10:00Z');
  await runDueJobs();
}

test('acceptance check 3: a pack bought with a test card is paid and has 0/5 credits used', async () => {
  await launchAppAs(client, '/shop');
  await press(/5-class pack/);
  await press('Buy');
  await enterCard('4242424242424242');
  await press('Pay €75.00');
  await press('Done');
  await press(/Purchase history/);

  expect(await screen.findByRole('button', { name: 'Paid' })).toHaveTextContent(/5-class pack/);
  await press('Paid');
  expect(await screen.findByText(/0\/5 credits used/)).toBeOnTheScreen();
});

test('a purchase has a numbered receipt with VAT', async () => {
  await coach.api.patch(`/studios/${coach.studio.id}`, { vatBasisPoints: 2000 });
  await buyProduct(client, pack);
  await launchAppAs(client, '/purchases');

  await press('Payment and receipt: 5-class pack');

  expect(await screen.findByText('Receipt 2027-0001')).toBeOnTheScreen();
  expect(screen.getByText('€12.50')).toBeOnTheScreen();
});

test('a decline shows its reason and keeps the selected card', async () => {
  await payWithCard(DECLINED_CARD);

  expect(await screen.findByText(/There isn’t enough money/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /0002/ })).toBeChecked();
  expect(await listPurchaseStatuses()).toEqual(['failed']);
});

test('a card added after a decline is selected and pays', async () => {
  await payWithCard(DECLINED_CARD);
  await screen.findByText('Payment declined');

  await enterCard('5555555555554444');
  await screen.findByRole('radio', { name: /4444/, checked: true });
  await press('Pay €75.00');

  expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
});

test('a timeout shows "Payment status unknown" and resolves by itself', async () => {
  await payWithCard(TIMEOUT_CARD);
  await screen.findByText('Payment status unknown');

  await reconcilePayments();

  expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
});

test('after a restart, an unknown payment replaces Buy and still resolves', async () => {
  await payWithCard(TIMEOUT_CARD);
  await screen.findByText('Payment status unknown');

  await restartApp();
  await openTab('Shop');
  await press(/5-class pack/);
  await press('See payment status');
  await screen.findByText('Payment status unknown');
  await reconcilePayments();

  expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
});

test('a lost response is replayed and charges once', async () => {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, init) => {
    const response = await sendRequest(request, init);
    if (!response.url.endsWith('/billing/charges')) return response;
    fetchSpy.mockRestore();
    throw new TypeError('Network request failed');
  });

  await payWithCard('4242424242424242');
  await screen.findByText('Payment status unknown');

  expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
  expect(await listPurchaseStatuses()).toEqual(['paid']);
});

test('a double tap charges once', async () => {
  await addCard(client);
  await launchAppAs(client, `/checkout/${pack.id}`);
  const payButton = await screen.findByRole('button', { name: 'Pay €75.00', disabled: false });

  await act(async () => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  await screen.findByText('You’re all set');
  expect(await listPurchaseStatuses()).toEqual(['paid']);
});

test('checkout warns about a purchase of the same pack moments ago', async () => {
  await buyProduct(client, pack);

  await launchAppAs(client, `/checkout/${pack.id}`);

  expect(await screen.findByText(/You already bought this at 09:0/)).toBeOnTheScreen();
});

test('a subscription shows its commitment before it starts', async () => {
  const product = await createSubscriptionProduct(coach, { minCommitmentPeriods: 3 });
  await addCard(client);
  await launchAppAs(client, `/checkout/${product.id}`);
  await screen.findByText('3 months, ends 11 April');

  await press('Subscribe and pay €89.00');

  expect(await screen.findByText(/Your subscription is ready to use/)).toBeOnTheScreen();
});

test('a free product needs no payment method', async () => {
  const trial = await createProduct(coach, { type: 'single', priceCents: 0 });
  await launchAppAs(client, `/checkout/${trial.id}`);

  await press('Get it for free');

  expect(await screen.findByText('1 credit is ready to use.')).toBeOnTheScreen();
});

test('a purchase made for a class leads back to that class', async () => {
  const event = await createEvent(coach);
  await addCard(client);
  await launchAppAs(client, `/shop?eventId=${event.id}`);
  await press(/5-class pack/);
  await press('Buy');
  await press('Pay €75.00');

  await press('Book Vinyasa Flow, 18:30');

  expect(await screen.findByRole('radio', { name: /5-class pack/ })).toBeChecked();
});

test('the card number stays out of the persisted store', async () => {
  await launchAppAs(client, '/payment-methods');

  await enterCard('5555555555554444');

  await waitFor(async () => expect(await readStoredCache()).toContain('Mastercard'));
  expect(await readStoredCache()).not.toContain('5555555555554444');
});

import { screen, waitFor } from '@testing-library/react-native';
import { launchAppAs } from '../support/device';
import {
  addCard,
  createClient,
  createCoach,
  createSubscriptionProduct,
  type Account,
  type Coach,
} from '../support/factories';
import { press, typeText } from '../support/gestures';
import { runDueJobs, setServerTime } from '../support/testServer';

let coach: Coach;
let client: Account;

beforeEach(async () => {
  coach = await createCoach();
  client = await createClient(coach);
});

async function subscribeWithCard(number: string) {
  const { id: productId } = await createSubscriptionProduct(coach, { billingPeriod: 'week' });
  const { id: methodId } = await addCard(client, number);
  await client.api.post('/billing/subscriptions', { productId, methodId });
}

function getMethodRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

test('a mistyped card number gets an error under its field', async () => {
  await launchAppAs(client, '/add-card');
  await typeText('Card number', '4242424242424241');

  await press('Save card');

  expect(await screen.findByText('Check the card number')).toBeOnTheScreen();
});

test('a client makes another card the default', async () => {
  await addCard(client);
  await addCard(client, '5555555555554444');
  await launchAppAs(client, '/payment-methods');

  await press(/Mastercard/);
  await press(/Set as default/);

  await waitFor(() => expect(getMethodRow(/Mastercard/)).toHaveTextContent(/Default/));
});

test('removing the card of a subscription moves the subscription to a replacement', async () => {
  await subscribeWithCard('4242424242424242');
  await addCard(client, '5555555555554444');
  await launchAppAs(client, '/payment-methods');

  await press(/Visa/);
  await press(/^Remove/);
  await press('Replace and remove');

  await waitFor(() => expect(getMethodRow(/Mastercard/)).toHaveTextContent(/Pays for Unlimited/));
  expect(screen.queryByRole('button', { name: /Visa/ })).toBeNull();
});

test('a client pays an amount owed with another card', async () => {
  await subscribeWithCard('4000000000000341');
  await addCard(client, '5555555555554444');
  await setServerTime('2027-01-18T12:00:00Z');
  await runDueJobs();
  await launchAppAs(client, '/purchases');

  await press(/Unpaid/);
  await press('Pay now');
  await press(/Mastercard/, 'radio');
  await press('Pay €89.00');

  expect(await screen.findByText('Receipt 2027-0002')).toBeOnTheScreen();
});

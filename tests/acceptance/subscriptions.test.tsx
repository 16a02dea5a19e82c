import { screen } from '@testing-library/react-native';
import { launchAppAs, restartApp } from '../support/device';
import {
  addCard,
  createClient,
  createCoach,
  createSubscriptionProduct,
} from '../support/factories';
import { pickDateTime, press, typeText } from '../support/gestures';
import { runDueJobs, setCardOutcome, setServerTime } from '../support/testServer';

const MASTERCARD = '5555555555554444';
const CARD_WITH_FAILING_RENEWALS = '4000000000000341';

async function createSubscriber(terms = {}, cardNumber?: string) {
  const coach = await createCoach();
  const client = await createClient(coach);
  const product = await createSubscriptionProduct(coach, terms);
  const card = await addCard(client, cardNumber);
  const { id } = await client.api.post('/billing/subscriptions', {
    productId: product.id,
    methodId: card.id,
  });
  return { coach, client, path: `/subscriptions/${id}`, url: `/billing/subscriptions/${id}` };
}

async function createOverdueSubscriber() {
  const subscriber = await createSubscriber({ billingPeriod: 'week' }, CARD_WITH_FAILING_RENEWALS);
  await setServerTime('2027-01-18T08:00:00Z');
  await runDueJobs();
  return subscriber;
}

test('acceptance check 9: cancelling in the first period ends with the commitment', async () => {
  const { client, url } = await createSubscriber({ minCommitmentPeriods: 3 });
  await launchAppAs(client, '/subscriptions');

  await press(/Unlimited/);
  await press('Cancel subscription');
  expect(await screen.findByText('11 April 2027')).toBeOnTheScreen();
  await press('Confirm cancellation');

  expect(await screen.findByText('Ends on 11 April. 2 payments remain.')).toBeOnTheScreen();
  expect(screen.getByText('Cancelling')).toBeOnTheScreen();
  expect(await client.api.get(url)).toMatchObject({
    endsOn: '2027-04-11',
    commitmentEndsAt: '2027-04-11',
  });
});

test('acceptance check 10: a new card replaces the old one, which can then be removed', async () => {
  const { client, path } = await createSubscriber();
  await addCard(client, MASTERCARD);
  await launchAppAs(client, path);

  await press('Change payment method');
  await press(/4444/, 'radio');
  await press('Use this payment method');
  await screen.findByRole('button', { name: 'Change payment method' });
  expect(await screen.findByText('Mastercard •••• 4444')).toBeOnTheScreen();

  await restartApp('/payment-methods');
  await press(/Visa/);
  await press(/^Remove/);
  await screen.findByText('Remove Visa •••• 4242?');
  await press('Remove');

  expect(await screen.findByText('Payment method removed')).toBeOnTheScreen();
});

test('keeping a cancelled subscription makes it active again', async () => {
  const { client, path, url } = await createSubscriber();
  await client.api.post(`${url}/cancel`);
  await launchAppAs(client, path);

  await press('Keep my subscription');

  expect(await screen.findByText('Next payment on 11 February.')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('pay now with another card settles an overdue subscription', async () => {
  const { client, path } = await createOverdueSubscriber();
  await addCard(client, MASTERCARD);
  await launchAppAs(client, path);

  await press('Pay now');
  await press(/4444/, 'radio');
  await press('Pay €89.00');

  expect(await screen.findByText('Next payment on 25 January.')).toBeOnTheScreen();
});

test('a declined pay now shows the reason and can be tried again', async () => {
  const { client, path } = await createOverdueSubscriber();
  await launchAppAs(client, path);

  await press('Pay now');
  await press('Pay €89.00');

  expect(await screen.findByText(/There isn’t enough money in the account/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay €89.00', disabled: false })).toBeEnabled();
});

test('a pay now that times out shows an unknown status until it resolves by itself', async () => {
  const { client, path } = await createOverdueSubscriber();
  await setCardOutcome('time_out');
  await launchAppAs(client, path);

  await press('Pay now');
  await press('Pay €89.00');
  expect(await screen.findByText('Being checked')).toBeOnTheScreen();
  await setServerTime('2027-01-18T08:10:00Z');
  await runDueJobs();

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a client sees the moved billing date before confirming a pause', async () => {
  const { client, path } = await createSubscriber({ allowsClientPause: true });
  await launchAppAs(client, path);

  await press(/Pause subscription/);
  await pickDateTime('Last day', '2027-01-21');
  expect(await screen.findByText('21 February')).toBeOnTheScreen();
  await press('Confirm pause');

  expect(await screen.findByText('Next payment on 21 February.')).toBeOnTheScreen();
});

test('a pause that is too long names the limit under its field', async () => {
  const { coach, path } = await createSubscriber();
  await launchAppAs(coach, path);

  await press(/Pause subscription/);
  await pickDateTime('Last day', '2027-12-01');

  expect(await screen.findByText('A pause can last up to 180 days.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm pause' })).toBeDisabled();
});

test('resuming a pause restores the billing date', async () => {
  const { client, path, url } = await createSubscriber({ allowsClientPause: true });
  await client.api.post(`${url}/pauses`, { firstDay: '2027-01-11', lastDay: '2027-01-20' });
  await launchAppAs(client, path);

  await press(/Resume now/);
  await screen.findByText('Lift the pause?');
  await press('Resume now');

  expect(await screen.findByText('Next payment on 11 February.')).toBeOnTheScreen();
});

test('a coach ends a subscription today', async () => {
  const { coach, path } = await createSubscriber({ minCommitmentPeriods: 3 });
  await launchAppAs(coach, path);

  await press('End subscription');
  await press(/Today/, 'radio');
  await typeText('Reason (optional)', 'Moved away');
  await press('End subscription');

  expect(await screen.findByText('Ended on 11 January.')).toBeOnTheScreen();
});

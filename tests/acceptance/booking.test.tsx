import { screen, waitFor } from '@testing-library/react-native';
import { launchAppAs, readStoredCache, restartApp, setDeviceOnline } from '../support/device';
import {
  buyProduct,
  createCategory,
  createClient,
  createCoach,
  createEvent,
  createProduct,
  createSubscriptionProduct,
  addCard,
  type Account,
  type Coach,
} from '../support/factories';
import { openTab, press, toggleSwitch } from '../support/gestures';

const BOOK_BUTTON = 'Book Vinyasa Flow, 18:30';
const TOMORROW_MORNING = '2027-01-12T08:00:00Z';

let coach: Coach;
let client: Account;

beforeEach(async () => {
  coach = await createCoach();
  client = await createClient(coach);
});

async function buyPack(overrides = {}) {
  return buyProduct(client, await createProduct(coach, overrides));
}

async function bookAnotherClient(event: { id: string }) {
  const { user } = await createClient(coach, { name: 'Hugo Petit' });
  return coach.api.post('/bookings', { eventId: event.id, clientId: user.id, complimentary: true });
}

async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

describe('booking', () => {
  test('acceptance check 2: without credits no product is listed, and "Buy a product" opens Shop', async () => {
    const event = await createEvent(coach);
    await createProduct(coach);
    await launchAppAs(client, `/classes/${event.id}`);

    await press('Book');
    await expectText(/You need a pack/);
    expect(screen.queryByRole('radio')).toBeNull();
    await press('Buy a product');

    expect(await screen.findByRole('heading', { name: 'Shop' })).toBeOnTheScreen();
    await expectText('5-class pack');
  });

  test('acceptance check 4: booking uses one credit, lists the class under the pack and takes one spot', async () => {
    await createEvent(coach);
    await buyPack();
    await launchAppAs(client, '/schedule');
    await expectText('10 spots left');

    await press(BOOK_BUTTON);
    await press('Confirm booking');

    await expectText('9 spots left');
    await openTab('My Account');
    await press(/1\/5 credits used/);
    await expectText('Upcoming classes');
    await expectText(/1\/5 credits used/);
    expect(screen.getByRole('button', { name: /Vinyasa Flow/ })).toBeOnTheScreen();
  });

  test('checkout leads back to the class that needed a product', async () => {
    await createEvent(coach);
    await createProduct(coach);
    await addCard(client);
    await launchAppAs(client, '/schedule');
    await press(BOOK_BUTTON);

    await press('Buy a product');
    await press(/5-class pack/);
    await press('Buy');
    await press('Pay €75.00');
    await expectText(/all set/);
    await press(BOOK_BUTTON);
    await press('Confirm booking');

    await expectText('You’re booked');
  });

  test('the picker books with the pack that the client chooses', async () => {
    const event = await createEvent(coach);
    await buyPack();
    await buyPack({ name: 'Yearly pack', validityDays: 365 });
    await launchAppAs(client, `/classes/${event.id}?book=1`);

    await press(/Yearly pack/, 'radio');
    await press('Confirm booking');

    await expectText('You’re booked');
    await expectText('Yearly pack');
  });

  test('the picker says that the weekly limit is reached', async () => {
    await createEvent(coach);
    const otherEvent = await createEvent(coach, { title: 'Yin', startAt: TOMORROW_MORNING });
    const product = await createSubscriptionProduct(coach, {
      name: 'Weekly',
      weeklyBookingLimit: 1,
    });
    const card = await addCard(client);
    await client.api.post('/billing/subscriptions', { productId: product.id, methodId: card.id });
    await client.api.post('/bookings', { eventId: otherEvent.id });
    await launchAppAs(client, '/schedule');

    await press(BOOK_BUTTON);

    await expectText('You’ve reached the limit of Weekly for that week (1 a week).');
  });

  test('Entitlement Detail shows a credit change with the reason of the coach', async () => {
    const { entitlementId } = await buyPack();
    const adjustment = { creditsDelta: 2, reason: 'Birthday gift' };
    await coach.api.post(`/entitlements/${entitlementId}/adjustments`, adjustment);

    await launchAppAs(client, `/credits/${entitlementId}`);

    await expectText('2 credits added');
    await expectText(/Birthday gift/);
  });
});

describe('cancellation', () => {
  test('acceptance check 5: a class 1 hour away with a 2-hour cutoff cannot be cancelled', async () => {
    const event = await createEvent(coach, { startAt: '2027-01-11T09:00:00Z', cutoffHours: 2 });
    await buyPack();
    await client.api.post('/bookings', { eventId: event.id });

    await launchAppAs(client, `/classes/${event.id}`);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
    await expectText(/The cancellation cutoff has passed/);
  });

  test('cancelling before the cutoff returns the credit', async () => {
    const event = await createEvent(coach);
    await buyPack();
    await client.api.post('/bookings', { eventId: event.id });
    await launchAppAs(client, '/bookings');

    await press(/Vinyasa Flow/);
    await press('Cancel booking');
    await expectText(/your credit comes back/);
    await press('Cancel booking');

    await expectText('5-class pack · 5 credits left');
  });
});

describe('schedule', () => {
  test('a category chip hides the classes of other categories', async () => {
    await createEvent(coach);
    const category = await createCategory(coach, { name: 'HIIT' });
    await createEvent(coach, { title: 'Lunch HIIT', categoryId: category.id });
    await launchAppAs(client, '/schedule');
    await expectText('Vinyasa Flow');

    await press('HIIT', 'radio');

    await waitFor(() => expect(screen.queryByText('Vinyasa Flow')).not.toBeOnTheScreen());
    await expectText('Lunch HIIT');
  });

  test('tapping a day without classes says so', async () => {
    await createEvent(coach);
    await launchAppAs(client, '/schedule');
    await expectText('Vinyasa Flow');

    await openTab(/13 January/);

    await expectText('No classes on this day');
  });

  test('a spots update renders only the row of its class', async () => {
    const event = await createEvent(coach);
    await createEvent(coach, { title: 'Yin', startAt: TOMORROW_MORNING, capacity: 20 });
    await launchAppAs(client, '/schedule');
    // Each render of a row gives its text a new props object.
    const otherRowProps = (await screen.findByText('Yin')).props;

    await bookAnotherClient(event);

    await expectText('9 spots left');
    expect(screen.getByText('Yin').props).toBe(otherRowProps);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    const event = await createEvent(coach);
    await launchAppAs(client, '/schedule');
    await waitFor(async () => expect(await readStoredCache()).toContain(event.id));
    setDeviceOnline(false);
  });

  test('acceptance check 12: a cold start offline shows cached classes behind the banner, with Book disabled', async () => {
    await restartApp('/schedule');

    await expectText(/You’re offline/);
    expect(await screen.findByRole('button', { name: BOOK_BUTTON })).toBeDisabled();
  });

  test('a class that was never opened shows from the cached schedule', async () => {
    await press(/60 min/);

    await expectText('0 of 10 booked');
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('Book is enabled again once the network is back', async () => {
    await restartApp('/schedule');
    await expectText(/You’re offline/);

    setDeviceOnline(true);

    await waitFor(() => expect(screen.getByRole('button', { name: BOOK_BUTTON })).toBeEnabled());
  });
});

describe('waitlist', () => {
  let event: { id: string };
  let otherBooking: { id: string };

  beforeEach(async () => {
    event = await createEvent(coach, { capacity: 1 });
    otherBooking = await bookAnotherClient(event);
    await buyPack();
  });

  test('two taps join the waitlist and show the position', async () => {
    await launchAppAs(client, '/schedule');

    await press('Waitlist for Vinyasa Flow, 18:30');
    await press('Join the waitlist');

    await expectText('No. 1 in line');
  });

  test('a freed spot turns the position into a booking', async () => {
    await client.api.post(`/events/${event.id}/waitlist`);
    await launchAppAs(client, '/schedule');
    await expectText('No. 1 in line');

    await coach.api.post(`/bookings/${otherBooking.id}/cancel`);

    await expectText('Booked');
  });

  test('leaving the waitlist offers to join again', async () => {
    await client.api.post(`/events/${event.id}/waitlist`);
    await launchAppAs(client, `/classes/${event.id}`);

    await press('Leave the waitlist');
    await expectText('Leave the waitlist?');
    await press('Leave the waitlist');

    expect(await screen.findByRole('button', { name: 'Join the waitlist' })).toBeOnTheScreen();
  });
});

describe('standing booking', () => {
  let event: { id: string };

  beforeEach(async () => {
    event = await createEvent(coach, { recurrence: { weekdays: [1] } });
  });

  async function startStandingBooking() {
    await launchAppAs(client, `/classes/${event.id}`);
    await toggleSwitch('Book me every week');
    await press('Start booking');
  }

  test('"Book me every week" books both classes in the schedule', async () => {
    await buyPack();

    await startStandingBooking();

    await expectText('You’re booked');
    expect((await client.api.get('/me/bookings')).items).toHaveLength(2);
  });

  test('a class that could not be booked is named with the reason', async () => {
    await buyPack({ credits: 1 });

    await startStandingBooking();

    await expectText(/Not booked: Monday,? 18 January/);
    await expectText('There are no credits left.');
  });

  test('My Bookings stops a standing booking', async () => {
    await client.api.post('/standing-bookings', { eventId: event.id });
    await launchAppAs(client, '/bookings');

    await press('Stop booking Vinyasa Flow');

    await waitFor(() => expect(screen.queryByText('Regular bookings')).not.toBeOnTheScreen());
  });
});

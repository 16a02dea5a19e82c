import { screen, waitFor } from '@testing-library/react-native';
import { launchAppAs } from '../support/device';
import {
  buyProduct,
  createClient,
  createCoach,
  createEvent,
  createProduct,
  type Account,
  type Coach,
} from '../support/factories';
import { press, typeText } from '../support/gestures';
import { setServerTime } from '../support/testServer';

const AFTER_START = '2027-01-11T17:35:00Z';

let coach: Coach;
let client: Account;
let event: { id: string };

beforeEach(async () => {
  coach = await createCoach();
  client = await createClient(coach, { name: 'Inès Nadal' });
  await buyProduct(client, await createProduct(coach));
  event = await createEvent(coach, { capacity: 2 });
});

function bookClient() {
  return client.api.post('/bookings', { eventId: event.id });
}

async function bookGuest(name: string) {
  const guest = await createClient(coach, { name });
  await coach.api.post('/bookings', {
    eventId: event.id,
    clientId: guest.user.id,
    complimentary: true,
  });
}

function openRoster() {
  return launchAppAs(coach, `/roster/${event.id}`);
}

async function listStatuses() {
  const { entries } = await coach.api.get(`/events/${event.id}/roster`);
  return entries.map((entry: any) => entry.status);
}

test('a client who is added while booking can be booked at once', async () => {
  await openRoster();
  await press('Book a client');
  await typeText('Search clients', 'Zoe Adler');

  await press('Add a client');
  await screen.findByText('New client');
  await press('Add client');
  await press(/^Zoe Adler/);
  await press(/^Complimentary/, 'radio');
  await press('Confirm booking');

  await waitFor(async () => expect(await listStatuses()).toEqual(['booked']));
});

test('acceptance check 6: booking a client into a full class is refused with "Class full"', async () => {
  await bookGuest('Anna Berg');
  await bookGuest('Ben Cole');
  await openRoster();

  await press('Book a client');
  await press(/^Inès Nadal/);
  await press('Confirm booking');

  expect(await screen.findByText('Class full')).toBeOnTheScreen();
  expect(await listStatuses()).toHaveLength(2);
});

test('acceptance check 7: a client booked by the coach is on the roster, with the coach as bookedBy', async () => {
  await openRoster();

  await press('Book a client');
  await press(/^Inès Nadal/);
  await press('Confirm booking');

  expect(await screen.findByRole('checkbox', { name: 'Check in Inès Nadal' })).toBeOnTheScreen();
  expect((await client.api.get('/me/bookings')).items).toMatchObject([
    { bookedBy: coach.user.id, complimentary: false },
  ]);
});

test('the client search ignores case and accents', async () => {
  await createClient(coach, { name: 'Ben Cole' });
  await launchAppAs(coach, `/book-client?eventId=${event.id}`);
  await screen.findByText('Ben Cole');

  await typeText('Search clients', 'INES');

  await waitFor(() => expect(screen.queryByText('Ben Cole')).toBeNull());
  expect(screen.getByText('Inès Nadal')).toBeOnTheScreen();
});

test('a complimentary walk-in is recorded as attended', async () => {
  await setServerTime(AFTER_START);
  await openRoster();

  await press('Add a walk-in');
  await press(/^Inès Nadal/);
  await press(/^Complimentary/, 'radio');
  await press('Add and check in');

  expect(await screen.findByText(/^Complimentary · attended/)).toBeOnTheScreen();
});

test('one tap checks a client in', async () => {
  await bookClient();
  await openRoster();

  await press('Check in Inès Nadal', 'checkbox');

  await waitFor(async () => expect(await listStatuses()).toEqual(['attended']));
});

test('check in all leaves a no-show as it is', async () => {
  await bookClient();
  await bookGuest('Ben Cole');
  await setServerTime(AFTER_START);
  await openRoster();
  await press(/^Ben Cole/);
  await press('Mark as no-show');
  await waitFor(async () => expect(await listStatuses()).toContain('no_show'));

  await press('Check in all');

  expect(await screen.findByText('1 of 2 checked in')).toBeOnTheScreen();
});

test.each([
  { choice: 'Give the credit back', creditsUsed: 0 },
  { choice: 'Don’t give it back', creditsUsed: 1 },
])(
  'cancelling a booking with "$choice" leaves $creditsUsed used',
  async ({ choice, creditsUsed }) => {
    await bookClient();
    await openRoster();

    await press(/^Inès Nadal/);
    await press('Cancel booking');
    await press(new RegExp(choice), 'radio');
    await press('Cancel booking');

    await screen.findByText('Booking cancelled');
    expect((await client.api.get('/me/entitlements')).items).toMatchObject([{ creditsUsed }]);
  },
);

test('a message reaches the inbox of a booked client', async () => {
  await bookClient();
  await openRoster();

  await press('More options');
  await press('Message the class');
  await typeText('Message', 'Bring a mat');
  await press('Send to 1 client');

  await screen.findByText('Sent to 1 client');
  const { items } = await client.api.get('/me/notifications');
  expect(items).toContainEqual(
    expect.objectContaining({ body: expect.stringContaining('Bring a mat') }),
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { bookAsCoach, createStudioWithClass } from '../support/classBookings';
import { launchAppAs, setDeviceOnline } from '../support/device';
import { createClient, createEvent } from '../support/factories';

afterEach(() => jest.restoreAllMocks());

test('another client’s booking updates the spots left on the schedule', async () => {
  const { coach, client, event } = await createStudioWithClass();
  await launchAppAs(client, '/schedule');
  await screen.findByText(/10 spots left/);

  await bookAsCoach(coach, await createClient(coach), event);

  expect(await screen.findByText(/9 spots left/)).toBeOnTheScreen();
});

test('the spots left change without a refetch', async () => {
  const { coach, client, event } = await createStudioWithClass();
  const otherClient = await createClient(coach);
  const emitSocketEvent = jest.spyOn(WebSocket.prototype as any, 'emit');
  await launchAppAs(client, `/classes/${event.id}`);
  await screen.findByText(/10 spots left/);
  await waitFor(() =>
    expect(emitSocketEvent.mock.calls.map(([name]) => name)).toContain('message'),
  );
  // From here the app's requests hang, so only the socket can change the screen.
  const sendRequest = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((request, init) =>
      typeof request === 'string' ? sendRequest(request, init) : new Promise(() => {}),
    );

  await bookAsCoach(coach, otherClient, event);

  expect(await screen.findByText(/9 spots left/)).toBeOnTheScreen();
});

test('a booking appears on the coach’s open roster', async () => {
  const { coach, client, event } = await createStudioWithClass();
  await launchAppAs(coach, `/roster/${event.id}`);
  await screen.findAllByText(/Vinyasa Flow/);

  await bookAsCoach(coach, client, event);

  expect(await screen.findByText('Camille Roux')).toBeOnTheScreen();
});

test('a new class appears on the open schedule', async () => {
  const { coach, client } = await createStudioWithClass();
  await launchAppAs(client, '/schedule');
  await screen.findByText('Vinyasa Flow');

  await createEvent(coach, { title: 'Core Pilates' });

  expect(await screen.findByText('Core Pilates')).toBeOnTheScreen();
});

test('a change during a disconnection appears after it', async () => {
  const { coach, client, event } = await createStudioWithClass();
  await launchAppAs(client, '/schedule');
  await screen.findByText(/10 spots left/);
  setDeviceOnline(false);
  await bookAsCoach(coach, await createClient(coach), event);

  setDeviceOnline(true);

  expect(await screen.findByText(/9 spots left/)).toBeOnTheScreen();
});

test('a session revoked elsewhere ends on this device', async () => {
  const { client } = await createStudioWithClass();
  await launchAppAs(client, '/schedule');
  await screen.findByText('Vinyasa Flow');

  await client.api.post('/auth/signout');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, launchAppAs, setDeviceOnline } from '../support/device';
import {
  createCategory,
  createClient,
  createCoach,
  createEvent,
  PASSWORD,
  type Coach,
} from '../support/factories';
import { pickDateTime, press, toggleSwitch, selectOption, typeText } from '../support/gestures';

const WEEKLY_UNTIL_FEBRUARY = { weekdays: [1], lastDay: '2027-02-01' };

let coach: Coach;

beforeEach(async () => {
  coach = await createCoach();
});

/** Returns the scheduled classes as `MM-DDTHH:mm` in UTC. */
async function listStarts() {
  const { items } = await coach.api.get('/events?from=2027-01-11&to=2027-03-31');
  return items
    .filter((event: any) => event.status === 'scheduled')
    .map((event: any) => event.startAt.slice(5, 16));
}

async function listCategoryNames() {
  return (await coach.api.get('/categories')).items.map((category: any) => category.name);
}

async function signUp(role: string, name: string, email: string) {
  await press('Create an account');
  await selectOption('Client or coach', role);
  await typeText('Name', name);
  await typeText('E-mail', email);
  await typeText('Password', PASSWORD);
  await press('Create account');
}

test('acceptance check 1: a new coach’s class appears in Planning and in a new client’s Schedule', async () => {
  await launchApp();
  await signUp('I’m a coach', 'Nora Weber', 'nora@example.com');
  await press('New class');
  await press('New category');
  await typeText('Name', 'Yoga');
  await press('Save');
  await typeText('Title', 'Morning Flow');
  await pickDateTime('Date', '2027-01-13');
  await typeText('Spots', '2');
  await press('Publish class');
  expect(
    await screen.findByRole('button', { name: /Morning Flow.*0 of 2 booked/ }),
  ).toBeOnTheScreen();

  await press('Profile');
  const joinCode = (await screen.findByText(/^Code \w{6}$/)).props.children.slice(-6);
  await press('Sign out');
  await press('Sign out');
  await signUp('I take classes', 'Tom Klein', 'tom@example.com');
  await typeText('Studio code', joinCode);
  await press('Join studio');

  expect(await screen.findByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  expect(await screen.findByText('Morning Flow')).toBeOnTheScreen();
});

test('acceptance check 11: a category can be archived only once its future class is cancelled', async () => {
  await createEvent(coach);
  await launchAppAs(coach, '/planning');

  async function archiveYoga() {
    await press('Manage schedule');
    await press(/^Categories/);
    await press(/^Yoga/);
    await press('Archive');
  }

  await archiveYoga();
  expect(await screen.findByText(/still has upcoming classes/)).toBeOnTheScreen();

  await press('Close');
  await press('Back');
  await press(/^Vinyasa Flow/);
  await press('More options');
  await press('Cancel class');
  await press('Cancel class');
  await archiveYoga();

  expect(await screen.findByRole('button', { name: 'Restore: Yoga' })).toBeOnTheScreen();
});

test('reordering saves the new order of the categories', async () => {
  await createCategory(coach, { name: 'Yoga' });
  await createCategory(coach, { name: 'HIIT' });
  await launchAppAs(coach, '/categories');

  await press('Reorder');
  await press('Move HIIT up');
  await press('Save order');

  await screen.findByText('Order saved');
  expect(await listCategoryNames()).toEqual(['HIIT', 'Yoga']);
});

test('a repeating class is created on each chosen day', async () => {
  await createCategory(coach);
  await launchAppAs(coach, '/class-editor?day=2027-01-12');

  await pickDateTime('Start', '19:00');
  await toggleSwitch('Repeat');
  await press('Thursday', 'checkbox');
  await toggleSwitch('Ends on a date');
  await pickDateTime('Last day', '2027-01-20');
  await press('Publish class');

  await screen.findByText('Repeating class published');
  expect(await listStarts()).toEqual(['01-12T18:00', '01-14T18:00', '01-19T18:00']);
});

test('editing this and following classes moves the rest of the series', async () => {
  await createEvent(coach, { recurrence: WEEKLY_UNTIL_FEBRUARY });
  await launchAppAs(coach, '/planning?day=2027-01-25');

  await press(/^Vinyasa Flow/);
  await press('More options');
  await press('Edit class');
  await press('This and following', 'tab');
  await pickDateTime('Start', '20:00');
  await press('Save');

  await screen.findByText('Changes saved');
  expect(await listStarts()).toEqual(['01-11T17:30', '01-18T17:30', '01-25T19:00', '02-01T19:00']);
});

test('cancelling this and following classes ends the series', async () => {
  await createEvent(coach, { recurrence: WEEKLY_UNTIL_FEBRUARY });
  await launchAppAs(coach, '/planning?day=2027-01-18');

  await press(/^Vinyasa Flow/);
  await press('More options');
  await press('Cancel class');
  await press(/^This and following/, 'radio');
  await press('Cancel 3 classes');

  await screen.findByText('3 classes cancelled');
  expect(await listStarts()).toEqual(['01-11T17:30']);
});

test('ending a series before a booked class asks first', async () => {
  const event = await createEvent(coach, { recurrence: WEEKLY_UNTIL_FEBRUARY });
  const [lastEvent] = (await coach.api.get('/events?from=2027-02-01')).items;
  const { user } = await createClient(coach);
  await coach.api.post('/bookings', {
    eventId: lastEvent.id,
    clientId: user.id,
    complimentary: true,
  });
  await launchAppAs(coach, `/class-editor?eventId=${event.id}`);

  await press('This and following', 'tab');
  await pickDateTime('Last day', '2027-01-18');
  await press('Save');
  await screen.findByText('1 client is told and gets their credit back.');
  await press('Save and cancel them');

  await screen.findByText('Changes saved');
  expect(await listStarts()).toEqual(['01-11T17:30', '01-18T17:30']);
});

test('a duplicate is offered one week later, and Planning opens on its day', async () => {
  const event = await createEvent(coach);
  await launchAppAs(coach, `/class-editor?duplicateOf=${event.id}`);

  await press('Publish class');

  expect(await screen.findByRole('heading', { name: /18 Jan/ })).toBeOnTheScreen();
  expect(await listStarts()).toEqual(['01-11T17:30', '01-18T17:30']);
});

test('a start in the past is refused and the form keeps its values', async () => {
  await createCategory(coach);
  await launchAppAs(coach, '/class-editor');

  await typeText('Title', 'Early Bird');
  await pickDateTime('Start', '07:00');
  await press('Publish class');

  await screen.findAllByText('Choose a start that hasn’t passed yet.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Early Bird');
});

test('closing the studio cancels the previewed classes', async () => {
  await createEvent(coach, { recurrence: WEEKLY_UNTIL_FEBRUARY });
  await launchAppAs(coach, '/close-studio');

  await pickDateTime('First day', '2027-01-18');
  await pickDateTime('Last day', '2027-01-25');
  await press('Close on these days');
  await screen.findByText('Cancel 2 classes?');
  await press('Close the studio');

  await screen.findByText('The studio is closed on those days');
  expect(await listStarts()).toEqual(['01-11T17:30', '02-01T17:30']);
});

test('reopening brings back the classes of a series', async () => {
  await createEvent(coach, { recurrence: WEEKLY_UNTIL_FEBRUARY });
  await coach.api.post('/closures', { firstDay: '2027-01-18', lastDay: '2027-01-25' });
  await launchAppAs(coach, '/close-studio');

  await press('Reopen');
  await press('Reopen');

  await screen.findByText('The studio is open again');
  expect(await listStarts()).toHaveLength(4);
});

test('the month view opens a day of another month', async () => {
  await createEvent(coach, { startAt: '2027-02-17T09:00:00Z' });
  await launchAppAs(coach, '/planning');

  await press('Month view');
  await press('Next month');
  await press(/17 February, 1 class/);

  expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
});

test('offline, Planning keeps its classes and cannot create one', async () => {
  await createEvent(coach);
  await launchAppAs(coach, '/planning');
  await screen.findByText('Vinyasa Flow');

  setDeviceOnline(false);

  await waitFor(() => expect(screen.getByRole('button', { name: 'New class' })).toBeDisabled());
  expect(screen.getByText('Vinyasa Flow')).toBeOnTheScreen();
});

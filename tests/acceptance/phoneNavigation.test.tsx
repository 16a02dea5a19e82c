import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { device, launchAppAs } from '../support/device';
import { createClient, createCoach, type Coach } from '../support/factories';
import { press, typeText } from '../support/gestures';

const DISCARD_TITLE = 'Discard your changes?';

const backHandlers = new Set<() => boolean | null | undefined>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler: any) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

/** Like Android, calls the newest handler first, until one returns true. */
async function pressSystemBack() {
  await act(async () => void [...backHandlers].reverse().some((handler) => handler()));
}

let coach: Coach;
beforeEach(async () => {
  coach = await createCoach();
});

async function openNoteSheet() {
  const { user } = await createClient(coach);
  await launchAppAs(coach, `/client/${user.id}`);
  await press(/Private note/);
  await screen.findByLabelText('Note');
}

describe('a sheet without edits', () => {
  test('closes on the system back action, and leaves its screen open', async () => {
    await openNoteSheet();

    await pressSystemBack();

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.getByText('Private note')).toBeOnTheScreen();
  });

  test('does not cover a screen that a link opens', async () => {
    await openNoteSheet();

    await act(async () => router.push('/inbox'));

    expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
  });

  test('closes without a prompt after its text was typed and deleted', async () => {
    await openNoteSheet();
    await typeText('Note', 'Knee');
    await typeText('Note', '');

    await press('Close');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});

describe('a sheet with typed text', () => {
  beforeEach(async () => {
    await openNoteSheet();
    await typeText('Note', 'Knee injury');
  });

  test('prompts on the system back action', async () => {
    await pressSystemBack();

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('keeps the text when the prompt is declined', async () => {
    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Knee injury');
  });

  test('reopens empty after the text is discarded', async () => {
    await press('Close');
    await press('Discard');
    await press(/Private note/);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });
});

test('the link of a credit sheet prompts before it discards a typed reason', async () => {
  const { user } = await createClient(coach);
  const grant = { credits: 5, validUntil: '2027-02-10', reason: 'Welcome' };
  await coach.api.post(`/clients/${user.id}/credit-grants`, grant);
  await launchAppAs(coach, `/client/${user.id}`);
  await press(/Credits from the studio/);
  await typeText('Reason', 'Goodwill');

  await press('See classes and changes');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('the system back action returns to the previous step of an import', async () => {
  const content = new Blob(['Name,Email\r\nNora Benali,nora@example.com']);
  device.fileToPick = { name: 'clients.csv', content };
  await launchAppAs(coach, '/import-clients');
  await press('Choose a file');
  await screen.findByText(/^Step 2/);

  await pressSystemBack();

  expect(screen.getByText(/^Step 1/)).toBeOnTheScreen();
});

describe('a form with unsaved edits', () => {
  beforeEach(async () => {
    await launchAppAs(coach, '/clients');
    await act(async () => router.push('/add-client'));
    await typeText(/name$/i, 'Nora');
  });

  async function expireSession() {
    await coach.api.post('/auth/signout');
    await waitFor(() => expect(device.token).toBeNull());
  }

  test('does not block session expiry', async () => {
    await expireSession();

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('closes its discard prompt when the session expires', async () => {
    await press('Back');
    await screen.findByText(DISCARD_TITLE);

    await expireSession();

    await waitFor(() => expect(screen.queryByText(DISCARD_TITLE)).toBeNull());
  });
});

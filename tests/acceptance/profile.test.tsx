import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { device, launchAppAs, readStoredCache, setDeviceOnline } from '../support/device';
import {
  buyProduct,
  createClient,
  createCoach,
  createEvent,
  createProduct,
} from '../support/factories';
import { press, typeText } from '../support/gestures';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

function setPhotoToPick(bytes: Uint8Array<ArrayBuffer>) {
  device.fileToPick = { name: 'photo.png', content: new Blob([bytes]) };
}

async function signOut() {
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Create an account' });
}

describe('profile', () => {
  test('an edited name appears on Profile', async () => {
    await launchAppAs(await createCoach(), '/profile');
    await press('Edit profile');
    await typeText('Name', 'Léa Dubois');
    await press('Save');

    expect(await screen.findByText('Léa Dubois')).toBeOnTheScreen();
  });

  test('choosing a language translates the app', async () => {
    await launchAppAs(await createCoach(), '/language');
    await press(/Deutsch/, 'radio');

    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });

  test('an uploaded photo can be removed', async () => {
    setPhotoToPick(new Uint8Array(Buffer.from(ONE_PIXEL_PNG, 'base64')));
    await launchAppAs(await createCoach(), '/edit-profile');
    await press('Add photo');
    await press('Remove photo');

    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });

  test.each([
    [100, /This photo can’t be read/],
    [10 * 1024 * 1024 + 1, 'Choose a photo under 10 MB'],
  ])('a file of %i zero bytes is refused with a reason', async (byteCount, expectedMessage) => {
    setPhotoToPick(new Uint8Array(byteCount));
    await launchAppAs(await createCoach(), '/edit-profile');
    await press('Add photo');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the data export goes to the share sheet', async () => {
    const client = await createClient(await createCoach());
    await launchAppAs(client, '/profile');
    await press(/Export my data/);

    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    const { profile } = JSON.parse(Buffer.from(device.sharedFiles[0]!.bytes).toString());
    expect(profile.email).toBe(client.user.email);
  });

  test('switching studios shows the other schedule', async () => {
    const otherCoach = await createCoach({ studioName: 'Zen Box' });
    await createEvent(otherCoach, { title: 'Boxing' });
    const client = await createClient(await createCoach());
    await client.api.post('/studios/join', { joinCode: otherCoach.studio.joinCode });
    await launchAppAs(client, '/studios');
    await press(/Zen Box/, 'radio');

    expect(await screen.findByText('Boxing')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('revokes the session', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/profile');
    await signOut();

    await waitFor(() => expect(coach.api.get('/me')).rejects.toThrow('401'));
  });

  test('purges the token and the cache, even offline', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/profile');
    await waitFor(async () => expect(await readStoredCache()).toContain(coach.user.email));
    setDeviceOnline(false);
    await signOut();

    await waitFor(async () => expect(await readStoredCache()).not.toContain(coach.user.email));
    expect(device.token).toBeNull();
  });
});

describe('deleting an account', () => {
  test('the preview counts the credits that a client loses', async () => {
    const coach = await createCoach();
    const client = await createClient(coach);
    await buyProduct(client, await createProduct(coach));
    await launchAppAs(client, '/delete-account');

    expect(await screen.findByText(/5 unused credits are lost/)).toBeOnTheScreen();
  });

  test('a coach’s confirmation closes the studio and returns to Welcome', async () => {
    const coach = await createCoach();
    const client = await createClient(coach);
    await launchAppAs(coach, '/delete-account');
    await press('Delete my account');
    await press('Delete for good');

    expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
    expect((await client.api.get('/studios')).items[0].isClosed).toBe(true);
  });
});

describe('studio', () => {
  test('settings save a searched time zone and a VAT rate with a comma', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/studio-settings');
    await press('Time zone');
    await typeText('Search for a city or country', 'austria');
    await press(/Vienna/, 'radio');
    await typeText('VAT rate', '5,5');
    await press('Save');
    await screen.findByText('Studio saved');

    expect((await coach.api.get('/studios')).items[0]).toMatchObject({
      timezone: 'Europe/Vienna',
      vatBasisPoints: 550,
    });
  });

  test('the invitation holds the join link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const coach = await createCoach();
    await launchAppAs(coach, '/share-studio');
    await press('Share invitation');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(coach.studio.joinUrl) });
  });

  test('a regenerated code replaces the displayed one', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/share-studio');
    await press(/Get a new code/);
    await press('Replace code');
    await screen.findByText('Your new code is ready');

    expect(screen.queryByText(coach.studio.joinCode)).toBeNull();
  });

  test('saving the settings completes the first checklist step', async () => {
    await launchAppAs(await createCoach());
    await press('Check name and time zone');
    await press('Save');

    expect(await screen.findByText('1 of 6 done')).toBeOnTheScreen();
  });

  test('the checklist can be hidden', async () => {
    await launchAppAs(await createCoach());
    await press('Hide checklist');
    await screen.findByText('Hide the checklist?');
    await press('Hide checklist');

    await waitFor(() => expect(screen.queryByText('Set up your studio')).toBeNull());
  });
});

import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createApiClient } from '../support/apiServer';
import { device, launchApp, launchAppAs, setDeviceOnline } from '../support/device';
import {
  createAccount,
  createClient,
  createCoach,
  createEvent,
  PASSWORD,
} from '../support/factories';
import { press, selectOption, typeText } from '../support/gestures';
import { getApiUrl, listEmails } from '../support/testServer';

async function submitSignUp(email = `${randomUUID()}@example.com`) {
  await typeText('Name', 'Camille Roux');
  await typeText('E-mail', email);
  await typeText('Password', PASSWORD);
  await press('Create account');
}

async function submitSignIn(email: string, password = PASSWORD) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await press('Sign in');
}

async function readLatestCode(email: string): Promise<string> {
  return /\d{6}/.exec((await listEmails(email)).at(-1)!.subject)![0];
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('signing up', () => {
  test('a coach lands on Planning with the first-run checklist', async () => {
    await launchApp();
    await press('Create an account');
    await selectOption('Client or coach', 'I’m a coach');
    await typeText('Studio name', 'Studio Alma');
    await submitSignUp();

    expect(await findHeading('Set up your studio')).toBeOnTheScreen();
  });

  test('a client lands on Join Studio', async () => {
    await launchApp('/sign-up');
    await submitSignUp();

    expect(await findHeading('Join a studio')).toBeOnTheScreen();
  });

  test('a taken e-mail address shows a field error', async () => {
    const coach = await createCoach();
    await launchApp('/sign-up');
    await submitSignUp(coach.user.email);

    expect(await screen.findByText('This e-mail already has an account')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('a client lands on Schedule', async () => {
    const client = await createClient(await createCoach());
    await launchApp('/sign-in');
    await submitSignIn(` ${client.user.email.toUpperCase()} `);

    expect(await findHeading('Schedule')).toBeOnTheScreen();
  });

  test('a wrong password shows a field error', async () => {
    const coach = await createCoach();
    await launchApp('/sign-in');
    await submitSignIn(coach.user.email, 'wrong password');

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  test('an unreachable server shows a message and stores nothing', async () => {
    const coach = await createCoach();
    await launchApp('/sign-in');
    setDeviceOnline(false);
    await submitSignIn(coach.user.email);

    expect(await screen.findByText("Can't connect, try again")).toBeOnTheScreen();
    expect(device.token).toBeNull();
  });

  test('a revoked session leads to Sign in with a message', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/profile');
    await coach.api.post('/auth/signout');
    await press(/Export my data/);

    expect(await findHeading('Welcome back')).toBeOnTheScreen();
    expect(screen.getAllByText('Your session has ended. Sign in again.')).not.toHaveLength(0);
  });

  test('a forgotten password is reset by an e-mailed code', async () => {
    const { user } = await createClient(await createCoach());
    await listEmails(user.email);
    await launchApp('/sign-in');
    await typeText('E-mail', user.email);
    await press('Forgot password?');
    await press('Send code');
    await findHeading('Check your e-mail');
    await typeText('6-digit code', await readLatestCode(user.email));
    await typeText('New password', 'a brand new password');
    await press('Save and sign in');

    expect(await findHeading('Schedule')).toBeOnTheScreen();
  });
});

describe('joining a studio', () => {
  test('a typed code names the studio, and joining shows its classes', async () => {
    const coach = await createCoach();
    await createEvent(coach);
    await launchAppAs(await createAccount({ role: 'client', name: 'Camille Roux' }));
    await typeText('Studio code', coach.studio.joinCode.toLowerCase());
    await findHeading('Studio Alma');
    await press('Join studio');

    expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
  });

  test('an unknown code shows a field error', async () => {
    await launchAppAs(await createAccount({ role: 'client', name: 'Camille Roux' }));
    await typeText('Studio code', '000000');

    expect(await screen.findByText(/No studio has this code/)).toBeOnTheScreen();
  });

  test('a join link survives sign-up', async () => {
    const coach = await createCoach();
    await createEvent(coach);
    await launchApp(`/join/${coach.studio.joinCode}`);
    await findHeading('Studio Alma');
    await press('Create an account');
    await submitSignUp();
    await press('Join studio');

    expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
  });

  test('a join link opened in the running app adds a second studio', async () => {
    const otherCoach = await createCoach({ studioName: 'Zen Box' });
    await createEvent(otherCoach, { title: 'Boxing' });
    await launchAppAs(await createClient(await createCoach()));
    await findHeading('Schedule');
    act(() => router.navigate(`/join/${otherCoach.studio.joinCode}`));
    await press('Join studio');

    expect(await screen.findByText('Boxing')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('a join link tells a coach that it is for clients', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, `/join/${coach.studio.joinCode}`);

    expect(await screen.findByText('Join links are for client accounts')).toBeOnTheScreen();
  });
});

describe('credentials', () => {
  test('the e-mailed code confirms the address', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/profile');
    await press(/Confirm your e-mail/);
    await typeText('6-digit code', await readLatestCode(coach.user.email));

    await screen.findByText('E-mail confirmed');
    await waitFor(() => expect(screen.queryByText('Confirm your e-mail')).toBeNull());
  });

  test('a changed address gets its own code', async () => {
    const email = `${randomUUID()}@example.com`;
    await launchAppAs(await createCoach(), '/verify-email');
    await press('Use another address');
    await typeText('New e-mail', email);
    await typeText('Current password', PASSWORD);
    await press('Save');
    await screen.findByText(`Enter the code we sent to ${email}.`);
    await typeText('6-digit code', await readLatestCode(email));

    expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
  });

  test('a changed password signs in', async () => {
    const coach = await createCoach();
    await launchAppAs(coach, '/change-password');
    await typeText('Current password', PASSWORD);
    await typeText('New password', 'a brand new password');
    await press('Save');
    await screen.findByText('Password changed');

    const credentials = { email: coach.user.email, password: 'a brand new password' };
    const session = await createApiClient(getApiUrl()).post('/auth/signin', credentials);
    expect(session.user.id).toBe(coach.user.id);
  });
});

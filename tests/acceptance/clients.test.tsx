import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { device, launchAppAs } from '../support/device';
import { createClient, createCoach, type Coach } from '../support/factories';
import { openTab, pickDateTime, press, selectOption, typeText } from '../support/gestures';
import { listEmails } from '../support/testServer';

const HEADER = 'Name,Email,Credits,Expiry';

let coach: Coach;
beforeEach(async () => {
  coach = await createCoach();
});

async function listClients() {
  return (await coach.api.get('/clients?limit=200')).items;
}

async function chooseFile(lines: string[]) {
  device.fileToPick = { name: 'clients.csv', content: new Blob([lines.join('\r\n')]) };
  await launchAppAs(coach, '/clients');
  await press('Import a spreadsheet');
  await press('Choose a file');
}

async function openClientWithCredits(credits: number) {
  const { user } = await createClient(coach);
  const grant = { credits, validUntil: '2027-02-10', reason: 'Welcome' };
  await coach.api.post(`/clients/${user.id}/credit-grants`, grant);
  await launchAppAs(coach, `/client/${user.id}`);
}

describe('Clients tab', () => {
  test('search ignores case and accents', async () => {
    await coach.api.post('/clients', { name: 'Anaïs Blanc' });
    await coach.api.post('/clients', { name: 'Hugo Simon' });
    await launchAppAs(coach, '/clients');
    await screen.findByText('Hugo Simon');

    await typeText('Search clients', 'ANAIS');

    await waitFor(() => expect(screen.queryByText('Hugo Simon')).toBeNull());
    expect(screen.getByText('Anaïs Blanc')).toBeOnTheScreen();
  });

  test('a client added by hand is invited by e-mail', async () => {
    await launchAppAs(coach, '/clients');
    await press('Add client');
    await typeText('Name', 'Anaïs Blanc');
    await typeText('E-mail (optional)', 'invited@example.com');

    await press('Add client');

    expect(
      await screen.findByText(/^Invited on 11 January|^Invited on January 11/),
    ).toBeOnTheScreen();
    expect((await listEmails('invited@example.com'))[0]?.text).toContain(coach.studio.joinCode);
  });

  test('clients who were added without an invitation can be invited together', async () => {
    const email = 'later@example.com';
    await coach.api.post('/clients', { name: 'Anaïs Blanc', email, sendInvitation: false });
    await launchAppAs(coach, '/clients');

    await press('Invite by e-mail');
    await screen.findByText('Invite 1 client?');
    await press('Invite by e-mail');

    await screen.findByText('1 invitation sent');
    expect(await listEmails(email)).toHaveLength(1);
  });

  test('a client without an account can be removed', async () => {
    await coach.api.post('/clients', { name: 'Anaïs Blanc' });
    await launchAppAs(coach, '/clients');
    await press(/Anaïs Blanc/);
    await press('Edit details');

    await press('Remove client');
    await screen.findByText('Remove Anaïs Blanc?');
    await press('Remove client');

    expect(await screen.findByText('Bring your clients in')).toBeOnTheScreen();
  });

  test('a list of 1,500 clients renders only the rows near the screen', async () => {
    const names = Array.from({ length: 1500 }, (_, index) => `Member ${index},,1,2027-06-30`);
    await chooseFile([HEADER, ...names]);
    await press('Next');
    await press('Import 1500 clients');

    await press('See clients');

    expect((await screen.findAllByText(/^Member \d+$/)).length).toBeLessThan(50);
  });

  test('an address that another client has is refused under its field', async () => {
    await coach.api.post('/clients', { name: 'Anaïs Blanc', email: 'anais@example.com' });
    await launchAppAs(coach, '/add-client');
    await typeText('Name', 'Hugo Simon');
    await typeText('E-mail (optional)', 'Anais@example.com');

    await press('Add client');

    expect(
      await screen.findByText('Anaïs Blanc already has this e-mail address.'),
    ).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('150 clients arrive with their balances', async () => {
    const expectedClients = Array.from({ length: 150 }, (_, index) => ({
      name: `Élève ${String(index).padStart(3, '0')}`,
      email: `eleve${index}@example.com`,
      creditsLeft: index % 11,
    }));
    await chooseFile([
      '\uFEFFListe des clients',
      '',
      'Nom;Courriel;Séances restantes;Date d’expiration',
      ...expectedClients.map((row) => `${row.name};${row.email};${row.creditsLeft};30/06/2027`),
    ]);

    await press('Next');
    await press('Import 150 clients');
    await press('See clients');

    expect(await screen.findByText('Élève 001')).toBeOnTheScreen();
    expect(await listClients()).toMatchObject(expectedClients);
  });

  test('an ambiguous date is read in the order that the coach chooses', async () => {
    await chooseFile([HEADER, 'Anaïs Blanc,,8,03/04/2027']);
    await press('Next');

    await press(/Month, then day/, 'radio');
    await press('Next');

    expect(await screen.findByText(/8 credits until (4 March|March 4,) 2027/)).toBeOnTheScreen();
  });

  test('the coach can correct the suggested columns', async () => {
    await chooseFile(['Name,Punches', 'Anaïs Blanc,8']);

    await selectOption('Credits', 'Punches');
    await press('Next');

    expect(await screen.findByText(/^8 credits until/)).toBeOnTheScreen();
  });

  test('the preview names the row and the value of a problem', async () => {
    await chooseFile([HEADER, 'Anaïs Blanc,,8,2027-06-30', 'Hugo Simon,hugo@,2,2027-06-30']);

    await press('Next');

    expect(await screen.findByText('Row 3 · Hugo Simon')).toBeOnTheScreen();
    expect(screen.getByText('“hugo@” isn’t a valid e-mail address.')).toBeOnTheScreen();
  });

  test('a file without clients is refused with its cause', async () => {
    await chooseFile([HEADER]);

    expect(await screen.findByText('This file has no clients in it.')).toBeOnTheScreen();
  });
});

describe('client page', () => {
  test('the phone row calls the client', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openClientWithCredits(5);

    await press(/^Call/);

    expect(openUrl).toHaveBeenCalledWith('tel:+33612345678');
  });

  test('given credits appear as a balance', async () => {
    const { user } = await createClient(coach);
    await launchAppAs(coach, `/client/${user.id}`);

    await press('Give credits');
    await typeText('Reason', 'Birthday');
    await press('Give credits');

    expect(await screen.findByText('Credits from the studio')).toBeOnTheScreen();
  });

  test('a removed credit is logged with its reason', async () => {
    await openClientWithCredits(5);
    await press(/Adjust or extend/);
    await press('Remove', 'radio');
    await typeText('Reason', 'Came without booking');

    await press('Remove credits');
    await screen.findByText('Credits updated');
    await openTab('Log');

    expect(await screen.findByText(/^“Came without booking”/)).toBeOnTheScreen();
    expect(await listClients()).toMatchObject([{ creditsLeft: 4 }]);
  });

  test('a balance can be extended', async () => {
    await openClientWithCredits(5);
    await press(/Adjust or extend/);
    await press('Extend', 'radio');
    await pickDateTime('Valid until', '2027-04-20');
    await typeText('Reason', 'Injury');

    await press('Extend validity');

    expect(await screen.findByText(/used · .*(20 April|April 20)/)).toBeOnTheScreen();
  });

  test('a saved note is shown on the page', async () => {
    await openClientWithCredits(5);
    await press(/Private note/);
    await typeText('Note', 'Knee injury');

    await press('Save');

    expect(await screen.findByText('Knee injury')).toBeOnTheScreen();
  });
});

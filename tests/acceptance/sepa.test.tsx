import { screen, waitFor } from '@testing-library/react-native';
import { device, launchAppAs } from '../support/device';
import { createClient, createCoach, createProduct, type Account } from '../support/factories';
import { press, typeText } from '../support/gestures';
import { addMandate, buildStatement, CREDITOR, sendBatch } from '../support/sepa';
import { setServerTime } from '../support/testServer';

async function createSepaStudio() {
  const coach = await createCoach();
  await coach.api.put('/sepa/creditor', CREDITOR);
  return { coach, client: await createClient(coach) };
}

async function createReadyDebit() {
  const { coach, client } = await createSepaStudio();
  const product = await createProduct(coach);
  const method = await addMandate(client.api);
  const charge = { productId: product.id, methodId: method.id, amountCents: product.priceCents };
  return { coach, purchase: await client.api.post('/billing/charges', charge) };
}

async function createSentDebit() {
  const { coach, purchase } = await createReadyDebit();
  const batch = await sendBatch(coach.api);
  const [debit] = (await coach.api.get(`/sepa/debits?batchId=${batch.id}`)).items;
  return { coach, purchase, batch, debit };
}

async function listMethods(client: Account) {
  return (await client.api.get('/billing/methods')).items;
}

async function getPurchaseStatus(coach: Account, purchase: { id: string }) {
  return (await coach.api.get(`/purchases/${purchase.id}`)).status;
}

async function chooseBankFile(coach: Account, text: string) {
  device.fileToPick = { name: 'statement.xml', content: new Blob([text]) };
  await launchAppAs(coach, '/direct-debits');
  await press(/Import returns/);
  await press('Choose a file');
}

describe('the mandate form', () => {
  test('acceptance check 8: an IBAN with a bad checksum shows a field error and saves nothing', async () => {
    const { client } = await createSepaStudio();
    await launchAppAs(client, '/add-bank-account');

    await typeText('IBAN', 'DE89 3704 0044 0532 0130 01');
    await press(/I accept this mandate/, 'checkbox');
    await press('Save bank account');

    expect(await screen.findByRole('alert', { name: /This IBAN isn’t valid/ })).toBeOnTheScreen();
    expect(await listMethods(client)).toEqual([]);
  });

  test('an IBAN pasted in lower case is saved', async () => {
    const { client } = await createSepaStudio();
    await launchAppAs(client, '/add-bank-account');

    await typeText('IBAN', 'de89 3704 0044 0532 0130 00');
    await press(/I accept this mandate/, 'checkbox');
    await press('Save bank account');

    await screen.findByText('Bank account saved');
    expect(await listMethods(client)).toMatchObject([{ kind: 'sepa', last4: '3000' }]);
  });

  test('nothing is saved without consent', async () => {
    const { client } = await createSepaStudio();
    await launchAppAs(client, '/add-bank-account');

    await typeText('IBAN', 'DE89370400440532013000');
    await press('Save bank account');

    expect(await screen.findByRole('alert', { name: /Accept the mandate/ })).toBeOnTheScreen();
    expect(await listMethods(client)).toEqual([]);
  });

  test('a Swiss account is saved with its BIC and address', async () => {
    const { client } = await createSepaStudio();
    await launchAppAs(client, '/add-bank-account');

    await typeText('IBAN', 'CH9300762011623852957');
    await typeText('BIC', 'UBSWCHZH80A');
    await typeText('Street and number', 'Bahnhofstrasse 1');
    await typeText('Postcode', '8001');
    await typeText('Town', 'Zürich');
    await press(/I accept this mandate/, 'checkbox');
    await press('Save bank account');

    expect(await screen.findByText('Bank account saved')).toBeOnTheScreen();
  });

  test('a saved mandate can be reread', async () => {
    const { client } = await createSepaStudio();
    const method = await addMandate(client.api);

    await launchAppAs(client, `/mandates/${method.id}`);

    expect(await screen.findByText(/you authorise Studio Alma SARL/)).toBeOnTheScreen();
  });
});

describe('the set-up', () => {
  async function submitSetup(identifier: string) {
    await launchAppAs(await createCoach(), '/direct-debits');
    await press('Set up direct debit');
    await typeText('Creditor identifier', identifier);
    await typeText('IBAN', CREDITOR.iban);
    await typeText('Street and number', CREDITOR.street);
    await typeText('Postcode', CREDITOR.postalCode);
    await typeText('Town', CREDITOR.city);
    await press('Save');
  }

  test('a coach sets up direct debit', async () => {
    await submitSetup(CREDITOR.identifier);

    expect(await screen.findByText('FR14 •••• 2606')).toBeOnTheScreen();
  });

  test('a creditor identifier with a bad checksum shows a field error', async () => {
    await submitSetup('DE97ZZZ09999999999');

    expect(await screen.findByText(/This identifier isn’t valid/)).toBeOnTheScreen();
  });

  test('an edit keeps the stored IBAN', async () => {
    const { coach } = await createSepaStudio();
    await launchAppAs(coach, '/direct-debits/setup');
    await screen.findByDisplayValue('Paris');

    await typeText('Town', 'Lyon');
    await press('Save');

    await screen.findByText('Bank details saved');
    const { creditor } = await coach.api.get('/sepa/creditor');
    expect(creditor).toMatchObject({ city: 'Lyon', maskedIban: 'FR14 •••• 2606' });
  });
});

describe('a batch', () => {
  async function openNewBatch() {
    const { coach } = await createReadyDebit();
    await launchAppAs(coach, '/direct-debits');
    await press('Create a batch');
  }

  test('its bank file is shared', async () => {
    await openNewBatch();

    await press('Share the file');

    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    expect(Buffer.from(device.sharedFiles[0]!.bytes).toString()).toContain('pain.008.001.08');
  });

  test('once marked as sent, it shows when it is paid', async () => {
    await openNewBatch();

    await press('Mark as sent');
    await press('Yes, it’s sent');

    expect(await screen.findByText(/Wednesday,? 20 January/)).toBeOnTheScreen();
  });

  test('discarding it makes its debits ready again', async () => {
    await openNewBatch();

    await press(/Discard this batch/);
    await press('Discard');

    await screen.findByText('The debits are ready for a new batch');
    expect(await screen.findByRole('button', { name: /Ready to collect/ })).toBeOnTheScreen();
  });

  test('after its upload date, its file is no longer offered', async () => {
    const { coach } = await createReadyDebit();
    const batch = await coach.api.post('/sepa/batches');
    await setServerTime('2027-01-14T08:00:00Z');

    await launchAppAs(coach, `/direct-debits/batches/${batch.id}`);

    await screen.findByText('The upload date has passed');
    expect(screen.queryByRole('button', { name: 'Share the file' })).toBeNull();
  });
});

describe('returns', () => {
  test('a coach marks a debit as returned', async () => {
    const { coach, purchase, batch } = await createSentDebit();
    await launchAppAs(coach, `/direct-debits/batches/${batch.id}`);

    await press(/Camille Roux/);
    await press('Mark as returned');
    await press(/Account closed/);
    await screen.findByText(/The mandate ends/);
    await press('Mark as returned');

    await screen.findByText('Return recorded');
    expect(await getPurchaseStatus(coach, purchase)).toBe('failed');
  });

  test('an imported return is previewed, then recorded', async () => {
    const { coach, purchase, debit } = await createSentDebit();
    await chooseBankFile(coach, buildStatement([{ ...debit, code: 'AM04' }]));
    await screen.findByText(/Insufficient funds/);

    await press('Record 1 return');

    await screen.findByText('Bank file recorded');
    expect(await getPurchaseStatus(coach, purchase)).toBe('failed');
  });

  test('an unknown return is listed as not matched', async () => {
    const { coach } = await createSepaStudio();

    await chooseBankFile(coach, buildStatement([{ reference: 'X', amountCents: 1, code: 'AM04' }]));

    expect(await screen.findByText(/matches none of your debits/)).toBeOnTheScreen();
  });

  test('a PDF is refused with its cause', async () => {
    const { coach } = await createSepaStudio();

    await chooseBankFile(coach, '%PDF-1.7');

    expect(await screen.findByText(/This isn’t an XML file/)).toBeOnTheScreen();
  });
});

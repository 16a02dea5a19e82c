import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { BatchResponse, DebitResponse } from '@/services/api/generated';
import type { ApiClient } from '../../support/apiServer';
import { buildStatement } from '../../support/sepa';
import type { ScreenCase } from '../screenCase';

let settledDebits: DebitResponse[] = [];

async function findBatch(api: ApiClient, isExpected: (batch: BatchResponse) => boolean) {
  const batches: BatchResponse[] = (await api.get('/sepa/batches')).items;
  return batches.filter(isExpected).sort((a, b) => b.debitCount - a.debitCount)[0];
}

/** Also returns the batch's first debit, and keeps its debits for the steps that follow. */
async function getSettledBatchPath(api: ApiClient) {
  const batch = (await findBatch(api, ({ isSettled }) => isSettled))!;
  settledDebits = (await api.get(`/sepa/debits?batchId=${batch.id}`)).items;
  await api.post('/sepa/returns', { returns: [{ debitId: settledDebits[0]!.id, code: 'MD06' }] });
  return `/direct-debits/batches/${batch.id}`;
}

async function getUnsentBatchPath(api: ApiClient) {
  const batch =
    (await findBatch(api, ({ status }) => status === 'unsent')) ??
    (await api.post('/sepa/batches'));
  return `/direct-debits/batches/${batch.id}`;
}

async function getSentBatchPath(api: ApiClient) {
  const unsentBatch = await findBatch(api, ({ status }) => status === 'unsent');
  if (unsentBatch) await api.post(`/sepa/batches/${unsentBatch.id}/mark-sent`);
  const batch = await findBatch(api, ({ status, isSettled }) => status === 'sent' && !isSettled);
  return `/direct-debits/batches/${batch!.id}`;
}

async function getImportPath(api: ApiClient) {
  await getSettledBatchPath(api);
  return '/direct-debits/import-returns';
}

async function openPaidDebit(page: Page) {
  const { clientName } = settledDebits.at(-1)!;
  await page.getByRole('button', { name: clientName }).last().click();
}

async function chooseFile(page: Page, t: TFunction, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('sepa.import.choose') }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/xml', buffer: Buffer.from(text) });
  await page.getByText(name).waitFor();
}

async function typeIban(page: Page, iban: string) {
  await page.getByLabel('IBAN').fill(iban);
  await page.getByLabel('IBAN').blur();
}

export const screenCases: ScreenCase[] = [
  { name: 'direct-debits', account: 'coach', emptyAccount: 'newCoach', path: '/direct-debits' },
  {
    name: 'bank-details',
    account: 'coach',
    emptyAccount: 'newCoach',
    path: '/direct-debits/setup',
  },
  { name: 'ready', account: 'coach', emptyAccount: 'newCoach', path: '/direct-debits/ready' },
  { name: 'batch-settled', account: 'coach', path: getSettledBatchPath },
  { name: 'debit', account: 'coach', path: getSettledBatchPath, prepare: openPaidDebit },
  {
    name: 'debit-return-reasons',
    account: 'coach',
    path: getSettledBatchPath,
    prepare: async (page, t) => {
      await openPaidDebit(page);
      await page.getByRole('button', { name: t('sepa.debit.markReturned') }).click();
    },
  },
  { name: 'import', account: 'coach', path: '/direct-debits/import-returns', isStatic: true },
  {
    name: 'import-preview',
    account: 'coach',
    path: getImportPath,
    prepare: (page, t) => {
      const statement = buildStatement([
        ...settledDebits.slice(0, 3).map((debit) => ({ ...debit, code: 'AM04' })),
        { reference: 'INV-2026-118', amountCents: 5300, code: 'MD06', debtorName: 'Paul Morel' },
      ]);
      return chooseFile(page, t, 'camt053-january.xml', statement);
    },
  },
  {
    name: 'import-refused',
    account: 'coach',
    path: '/direct-debits/import-returns',
    prepare: (page, t) => chooseFile(page, t, 'statement.pdf', '%PDF-1.7'),
  },
  {
    name: 'add-bank-account',
    account: 'client',
    emptyAccount: 'newClient',
    path: '/add-bank-account',
  },
  {
    name: 'add-bank-account-invalid',
    account: 'client',
    path: '/add-bank-account',
    prepare: (page) => typeIban(page, 'FR1420041010050500013M02607'),
  },
  {
    name: 'add-bank-account-swiss',
    account: 'client',
    path: '/add-bank-account',
    prepare: (page) => typeIban(page, 'CH9300762011623852957'),
  },
  {
    name: 'mandate',
    account: 'coach',
    path: async (api) => {
      await getSettledBatchPath(api);
      return `/mandates/${settledDebits[0]!.paymentMethodId}`;
    },
  },
  // Last, because the batch takes the debits that the cases above show as ready.
  { name: 'batch-unsent', account: 'coach', path: getUnsentBatchPath, isStatic: true },
  { name: 'batch-sent', account: 'coach', path: getSentBatchPath, isStatic: true },
];

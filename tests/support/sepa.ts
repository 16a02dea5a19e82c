import type { ApiClient } from './apiServer';

export const CREDITOR = {
  name: 'Studio Alma SARL',
  identifier: 'FR72ZZZ123456',
  iban: 'FR1420041010050500013M02606',
  street: '12 rue des Écoles',
  postalCode: '75005',
  city: 'Paris',
  country: 'FR',
};

export function addMandate(clientApi: ApiClient) {
  return clientApi.post('/billing/methods', {
    kind: 'sepa',
    holderName: 'Camille Roux',
    iban: 'DE89370400440532013000',
    mandateAccepted: true,
  });
}

export async function sendBatch(coachApi: ApiClient) {
  const batch = await coachApi.post('/sepa/batches');
  return coachApi.post(`/sepa/batches/${batch.id}/mark-sent`);
}

type Return = { reference: string; amountCents: number; code: string; debtorName?: string };

/** A camt.053 statement with one entry for each of `returns`. */
export function buildStatement(returns: Return[]): string {
  const entries = returns.map(
    ({ reference, amountCents, code, debtorName = '' }) => `<Ntry>
      <Amt Ccy="EUR">${(amountCents / 100).toFixed(2)}</Amt><CdtDbtInd>DBIT</CdtDbtInd>
      <NtryDtls><TxDtls>
        <Refs><EndToEndId>${reference}</EndToEndId></Refs>
        <RltdPties><Dbtr><Nm>${debtorName}</Nm></Dbtr></RltdPties>
        <RtrInf><Rsn><Cd>${code}</Cd></Rsn></RtrInf>
      </TxDtls></NtryDtls>
    </Ntry>`,
  );
  return `<Document><BkToCstmrStmt><Stmt>${entries.join('')}</Stmt></BkToCstmrStmt></Document>`;
}

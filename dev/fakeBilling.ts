/** The HTTP gateway in front of the dev server's fake processor, so its purchases are real rows. */
import type { ApiError } from '@/services/api/errors';
import type { BillingGateway } from '@/services/billing/BillingGateway';
import {
  createHttpBillingGateway,
  type RequestSender,
} from '@/services/billing/httpBillingGateway';

export type FakeOutcome = 'succeed' | 'decline' | 'time_out' | 'fail_renewal';

export const TEST_CARDS = [
  { number: '4242424242424242', label: 'Succeeds' },
  { number: '5555555555554444', label: 'Mastercard' },
  { number: '4000000000000002', label: 'Declined' },
  { number: '4000000000000119', label: 'Times out' },
  { number: '4000000000000341', label: 'Renewals fail' },
];

const CARD_REJECTION: ApiError = {
  status: 422,
  code: 'validation_failed',
  message: 'number is not in TEST_CARDS',
  fields: { number: 'card_rejected' },
};

export function createFakeBillingGateway(sendRequest: RequestSender): BillingGateway {
  const httpGateway = createHttpBillingGateway(sendRequest);
  return {
    ...httpGateway,
    async addMethod(input, options) {
      // The dev server has no TLS, so a real card number must not leave the device.
      if (input.kind === 'card' && !TEST_CARDS.some(({ number }) => number === input.number)) {
        throw CARD_REJECTION;
      }
      return httpGateway.addMethod(input, options);
    },
  };
}

/** Overrides the outcome of every test card, until called with null. */
export async function setFakeOutcome(apiUrl: string, outcome: FakeOutcome | null) {
  const response = await fetch(`${apiUrl}/dev/processor`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outcome }),
  });
  if (!response.ok) throw new Error(`PUT /dev/processor returned ${response.status}`);
}

import { screen, waitFor } from '@testing-library/react-native';
import { launchAppAs, readStoredCache, restartApp } from '../support/device';
import {
  addCard,
  createClient,
  createCoach,
  createEvent,
  createProduct,
} from '../support/factories';
import { press, typeText } from '../support/gestures';

/** Replaces the server's answers to the app's `method` requests for `path`. */
function interceptResponses(
  method: string,
  path: string,
  replaceResponse: (response: Response) => Promise<Response>,
) {
  const sendRequest = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, init) => {
    const response = await sendRequest(request, init);
    const isMatch =
      request instanceof Request &&
      request.method === method &&
      new URL(request.url).pathname === path;
    return isMatch ? replaceResponse(response) : response;
  });
}

let interception: jest.SpyInstance;
afterEach(() => interception.mockRestore());

async function cacheSchedule() {
  const coach = await createCoach();
  const event = await createEvent(coach);
  await launchAppAs(await createClient(coach), '/schedule');
  await waitFor(async () => expect(await readStoredCache()).toContain(event.id));
}

test('a cached schedule shows while its request is unanswered', async () => {
  await cacheSchedule();
  interception = interceptResponses('GET', '/events', () => new Promise(() => {}));

  await restartApp('/schedule');

  expect(await screen.findByText('Vinyasa Flow')).toBeOnTheScreen();
});

test('a cached schedule says when its refresh failed', async () => {
  await cacheSchedule();
  const body = { code: 'internal_error', message: '' };
  interception = interceptResponses('GET', '/events', async () =>
    Response.json(body, { status: 500 }),
  );

  await restartApp('/schedule');

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
});

test('publishing again after a lost response creates one product', async () => {
  const coach = await createCoach();
  interception = interceptResponses('POST', '/products', () => Promise.reject(new TypeError()));
  await launchAppAs(coach, '/product-editor');
  await typeText('Name', 'Ten classes');
  await press('Next');
  await typeText('Price', '130');
  await press('Next');
  await press('Publish');
  await screen.findByText("Can't connect, try again");
  interception.mockRestore();

  await press('Publish');

  await screen.findByText('Now on sale in the Shop');
  expect((await coach.api.get('/products')).items).toHaveLength(1);
});

test('a decline stays visible while the product still reads as pending', async () => {
  const coach = await createCoach();
  const client = await createClient(coach);
  const product = await createProduct(coach);
  await addCard(client, '4000000000000002');
  await launchAppAs(client, `/checkout/${product.id}`);
  await screen.findByRole('button', { name: 'Pay €75.00', disabled: false });
  const purchaseBlock = { reason: 'payment_pending', subjectId: product.id };
  const pendingProduct = { ...product, name: 'Refetched pack', purchaseBlock };
  let hasPaymentStarted = false;
  interception = interceptResponses('GET', `/products/${product.id}`, async (response) =>
    hasPaymentStarted ? Response.json(pendingProduct) : response,
  );

  await press('Pay €75.00');
  hasPaymentStarted = true;

  await screen.findByText('Refetched pack');
  expect(await screen.findByText('Payment declined')).toBeOnTheScreen();
});

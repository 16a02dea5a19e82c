import { screen } from '@testing-library/react-native';
import { launchAppAs } from '../support/device';
import {
  buyProduct,
  createCategory,
  createClient,
  createCoach,
  createProduct,
  type Coach,
} from '../support/factories';
import { press, selectOption, toggleSwitch, typeText } from '../support/gestures';

let coach: Coach;

beforeEach(async () => {
  coach = await createCoach();
});

async function startProduct(name: string, type = 'Pack') {
  await launchAppAs(coach, '/catalogue');
  await press('New product');
  await selectOption('Type', type);
  await typeText('Name', name);
  await press('Next');
}

async function showLastStep() {
  await press('Next');
  await screen.findByText('Step 3 of 3');
}

async function getOnlyProduct() {
  const { items } = await coach.api.get('/products');
  expect(items).toHaveLength(1);
  return items[0];
}

test('a coach publishes a pack for one category', async () => {
  const category = await createCategory(coach);
  await startProduct('Yoga pack');
  await typeText('Price', '19,99 €');
  await typeText('Number of classes', '5');
  await press('Yoga', 'checkbox');
  await showLastStep();

  await press('Publish');

  expect(await screen.findByRole('button', { name: 'Published' })).toHaveTextContent(/Yoga pack/);
  expect(await getOnlyProduct()).toMatchObject({
    priceCents: 1999,
    credits: 5,
    categoryIds: [category.id],
  });
});

test('a coach publishes a subscription with its rules', async () => {
  await startProduct('Twice a week', 'Subscription');
  await typeText('Price', '59');
  await toggleSwitch('Unlimited classes');
  await showLastStep();
  await press('Increase: Commitment');
  await press('Increase: Weekly limit');
  await selectOption('Notice to cancel', '7 days');

  await press('Publish');

  await screen.findByText('Now on sale in the Shop');
  expect(await getOnlyProduct()).toMatchObject({
    billingPeriod: 'month',
    credits: 8,
    minCommitmentPeriods: 1,
    weeklyBookingLimit: 1,
    cancelNoticeDays: 7,
  });
});

test('the preview follows the price as it is typed', async () => {
  await startProduct('10-class pack');

  await typeText('Price', '130');

  expect(await screen.findByText('€13 a class')).toBeOnTheScreen();
});

test('an out-of-range value keeps the editor on its step', async () => {
  await startProduct('Huge pack');
  await typeText('Price', '130');
  await typeText('Number of classes', '201');

  await press('Next');

  expect(await screen.findByText('Enter a whole number from 1 to 200')).toBeOnTheScreen();
});

test('an invalid field of another type does not block saving', async () => {
  await startProduct('Drop-in');
  await typeText('Price', '18');
  await typeText('Number of classes', '0');
  await press('Next');
  await press('Back');
  await selectOption('Type', 'Single class');
  await press('Next');

  await press('Save draft');

  expect(await screen.findByRole('button', { name: 'Draft' })).toHaveTextContent(/Drop-in/);
});

test('a coach changes the price of a published product', async () => {
  const product = await createProduct(coach);
  await launchAppAs(coach, `/products/${product.id}`);
  await press('Edit product');
  await press('Next');
  await typeText('Price', '80');

  await press('Save');

  await screen.findByText('Changes saved');
  expect(await getOnlyProduct()).toEqual({ ...product, priceCents: 8000 });
});

test('a coach deletes a product that nobody has bought', async () => {
  await createProduct(coach);
  await launchAppAs(coach, '/catalogue');
  await press(/5-class pack/);

  await press(/Delete/);
  await press('Delete');

  expect(await screen.findByText('Create your first product')).toBeOnTheScreen();
});

test('a purchased product offers archiving in place of deletion', async () => {
  const product = await createProduct(coach);
  await buyProduct(await createClient(coach), product);
  await launchAppAs(coach, `/products/${product.id}`);

  await press(/Archive/);

  expect(await screen.findByText(/No longer on sale/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
});

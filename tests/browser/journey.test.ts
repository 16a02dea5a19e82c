/** From an empty database to a cancelled booking, on two phones in Chromium. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { createApiClient, startApiServer, type ApiServer } from '../support/apiServer';
import { startPreview, type Preview } from './preview';

type Name = string | RegExp;

let apiServer: ApiServer;
let preview: Preview;
let coachPhone: Page;
let clientPhone: Page;

function press(page: Page, name: Name, role: 'button' | 'tab' = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function typeText(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** Waits until `text` is visible, and returns all the text of its element. */
function readText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).last().innerText();
}

async function signUp(role: string, name: string, email: string) {
  const page = await preview.openPhone(apiServer.url);
  await page.goto('/');
  await press(page, 'Create an account');
  await page.getByRole('combobox', { name: 'Client or coach' }).selectOption({ label: role });
  await typeText(page, 'Name', name);
  await typeText(page, 'E-mail', email);
  await typeText(page, 'Password', 'correct horse battery');
  await press(page, 'Create account');
  return page;
}

before(async () => {
  [apiServer, preview] = await Promise.all([startApiServer({ isSeeded: false }), startPreview()]);
  await createApiClient(apiServer.url).put('/dev/clock', { now: '2027-01-11T05:00:00Z' });
});
after(() => Promise.all([preview.stop(), apiServer.stop()]));

test('a coach signs up and publishes a class', async () => {
  coachPhone = await signUp('I’m a coach', 'Nora Weber', 'nora@example.com');
  await press(coachPhone, 'New class');
  await press(coachPhone, 'New category');
  await typeText(coachPhone, 'Name', 'Yoga');
  await press(coachPhone, 'Save');
  await typeText(coachPhone, 'Title', 'Morning Flow');
  await press(coachPhone, 'Date');
  await coachPhone.locator('input[type=date]').fill('2027-01-13');
  await press(coachPhone, 'Done');
  await typeText(coachPhone, 'Spots', '8');
  await press(coachPhone, 'Publish class');

  assert.equal(await readText(coachPhone, /^\d+\/8$/), '0/8');
});

test('the theme reaches the page', async () => {
  const tabBar = coachPhone.getByRole('tablist').last();

  const color = await tabBar.evaluate((element) => getComputedStyle(element).backgroundColor);

  assert.equal(color, 'rgb(255, 171, 102)');
});

test('the coach publishes a pack', async () => {
  await press(coachPhone, /Catalogue/, 'tab');
  await press(coachPhone, 'New product');
  await typeText(coachPhone, 'Name', '5-class pack');
  await press(coachPhone, 'Next');
  await typeText(coachPhone, 'Price', '75');
  await typeText(coachPhone, 'Number of classes', '5');
  await press(coachPhone, 'Next');
  await press(coachPhone, 'Publish');

  assert.equal(await readText(coachPhone, /Now on sale/), 'Now on sale in the Shop');
});

test('a client joins with the code and sees the class', async () => {
  await press(coachPhone, /Planning/, 'tab');
  await press(coachPhone, 'Profile');
  const joinCode = (await readText(coachPhone, /^Code \w{6}$/)).slice(-6);
  await press(coachPhone, 'Back');
  clientPhone = await signUp('I take classes', 'Tom Klein', 'tom@example.com');
  await typeText(clientPhone, 'Studio code', joinCode);
  await press(clientPhone, 'Join studio');

  assert.match(await readText(clientPhone, /spots left/), /8 spots left/);
});

test('the client buys the pack', async () => {
  await press(clientPhone, /^Book/);
  await press(clientPhone, 'Buy a product');
  await press(clientPhone, /5-class pack/);
  await press(clientPhone, 'Buy');
  await press(clientPhone, /Add a card/);
  await typeText(clientPhone, 'Card number', '4242424242424242');
  await typeText(clientPhone, 'Expiry date', '1235');
  await typeText(clientPhone, 'Security code', '123');
  await press(clientPhone, 'Save card');
  await press(clientPhone, 'Pay €75.00');

  assert.equal(await readText(clientPhone, /^2027-\d+$/), '2027-0001');
});

test("the client's booking appears on the coach's open Planning", async () => {
  await press(clientPhone, /^Book Morning Flow/);
  await press(clientPhone, 'Confirm booking');

  assert.equal(await readText(coachPhone, /^[1-9]\/8$/), '1/8');
});

test('the client cancels and has all five credits again', async () => {
  await press(clientPhone, 'Cancel booking');
  await readText(clientPhone, /your credit comes back/);
  await press(clientPhone, 'Cancel booking');

  assert.equal(await readText(clientPhone, /5 credits left/), '5-class pack · 5 credits left');
});

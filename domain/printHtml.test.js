import { createTestServices, findRecipient, findStore, TEST_DATE } from '@/dev/testing/services';
import {
  buildGroupDocument,
  buildRecipientDocument,
  buildStatusDocument,
  buildStoreDocument,
} from './printDocuments';
import { renderPrintHtml } from './printHtml';

const NAME = "Jo/Pat & O'Neil";
const STORE_NAME = '<b>Shop</b>';

async function buildDocument(build) {
  const gifts = [
    { title: '10" skillet <cast iron>', priceCents: 2000, store: STORE_NAME, notes: '<script>' },
    { title: 'Mug', priceCents: 500, store: STORE_NAME, status: 'purchased' },
  ];
  const services = await createTestServices({
    people: [{ name: NAME, group: '<i>', budgetCents: 3000, gifts }],
  });
  const { id: recipientId, groupId } = findRecipient(services, NAME);
  return build(services.repository.getSnapshot(), {
    recipientId,
    groupId,
    storeId: findStore(services, STORE_NAME).id,
    status: 'todo',
    now: new Date(TEST_DATE),
    formatCents: (cents) => `<${cents}`,
  });
}

describe.each([
  [
    'recipient',
    buildRecipientDocument,
    { Budget: '<3000', Spent: '<500', Planned: '<2000', Remaining: '<500' },
  ],
  [
    'group',
    buildGroupDocument,
    { Budget: '<3000', Spent: '<500', Planned: '<2000', Remaining: '<500' },
  ],
  ['store', buildStoreDocument, { 'Left to buy': '<2000', Bought: '<500', Total: '<2500' }],
  ['status', buildStatusDocument, { Total: '<2000' }],
])('the %s page', (description, build, expectedTotals) => {
  test('has its totals', async () => {
    expect(Object.fromEntries((await buildDocument(build)).totals)).toEqual(expectedTotals);
  });

  test('keeps user text literal', async () => {
    const html = renderPrintHtml(await buildDocument(build));
    expect(html).toContain('Jo/Pat &amp; O&#39;Neil');
    expect(html).toContain('10&quot; skillet &lt;cast iron&gt;');
    expect(html).not.toMatch(/<(script|b|i|cast|\d+)\b/);
  });
});

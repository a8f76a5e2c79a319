/**
 * The content of each printed page, in the form that `renderPrintHtml` takes. Every builder takes
 * the gift data and `{ formatCents, now }` with the id of what to print.
 */
import { STATUS_DETAILS } from '@/constants/statuses';
import { calculateTotals, describeSpending, describeUnbudgeted, sumPrices } from './budget';
import { buildRecipientSections, sortByStatus } from './gifts';
import { NO_GROUP_LABEL } from './people';
import { buildShoppingList, NO_STORE_TITLE } from './shoppingList';
import { formatCount, formatListSize, joinParts } from './format';

/** `getColumns(gift)` returns the row's cells between the title and the price. */
function buildRows(gifts, formatCents, getColumns) {
  return gifts.map((gift) => ({
    title: gift.title,
    notes: gift.notes,
    columns: getColumns(gift),
    price: gift.priceCents === null ? '' : formatCents(gift.priceCents),
    isChecked: gift.status !== 'todo',
  }));
}

function buildSubtitle(data, ...details) {
  return joinParts(`Christmas ${data.settings.seasonYear}`, ...details);
}

function buildPeopleDocument(data, summaries, formatCents) {
  const totals = calculateTotals(summaries);
  const hasBudget = summaries.some((summary) => summary.budgetCents !== null);
  const getColumns = (gift) => [
    data.storesById.get(gift.storeId)?.name ?? '',
    STATUS_DETAILS[gift.status].label,
  ];
  return {
    columnLabels: ['Store', 'Status'],
    sections: summaries.map((summary) => ({
      heading: summary.recipient.name,
      caption: describeSpending(summary, formatCents),
      rows: buildRows(sortByStatus(summary.gifts), formatCents, getColumns),
    })),
    totals: [
      hasBudget && ['Budget', formatCents(totals.budgetCents)],
      ['Spent', formatCents(totals.spentCents)],
      ['Planned', formatCents(totals.plannedCents)],
      hasBudget && ['Remaining', formatCents(totals.remainingCents)],
    ].filter(Boolean),
    footnote: hasBudget ? describeUnbudgeted(totals, formatCents) : null,
  };
}

export function buildRecipientDocument(data, { recipientId, formatCents }) {
  const summary = data.summariesById.get(recipientId);
  return {
    title: `Gifts for ${summary.recipient.name}`,
    subtitle: buildSubtitle(data, formatCount(summary.gifts.length, 'gift')),
    ...buildPeopleDocument(data, [summary], formatCents),
  };
}

/** `groupId` is null for the recipients without a group. */
export function buildGroupDocument(data, { groupId, formatCents }) {
  const summaries = data.summaries.filter((summary) => summary.recipient.groupId === groupId);
  const gifts = summaries.flatMap((summary) => summary.gifts);
  return {
    title: data.groupsById.get(groupId)?.name ?? NO_GROUP_LABEL,
    subtitle: buildSubtitle(data, formatListSize({ recipients: summaries, gifts })),
    ...buildPeopleDocument(data, summaries, formatCents),
  };
}

export function buildStatusDocument(data, { status, formatCents }) {
  const gifts = data.gifts.filter((gift) => gift.status === status);
  const getColumns = (gift) => [data.storesById.get(gift.storeId)?.name ?? ''];
  return {
    title: STATUS_DETAILS[status].label,
    subtitle: buildSubtitle(data, formatCount(gifts.length, 'gift')),
    columnLabels: ['Store'],
    sections: buildRecipientSections(data.recipients, gifts).map((section) => ({
      heading: section.recipient.name,
      caption: formatCents(sumPrices(section.gifts)),
      rows: buildRows(section.gifts, formatCents, getColumns),
    })),
    totals: [['Total', formatCents(sumPrices(gifts))]],
  };
}

/** `storeId` is null for the gifts without a store. */
export function buildStoreDocument(data, { storeId, formatCents, now }) {
  const list = buildShoppingList(data.gifts, storeId, now);
  const gifts = [...list.checklist, ...list.onTheWay];
  const boughtCents = sumPrices([...list.boughtToday, ...list.onTheWay]);
  return {
    title: data.storesById.get(storeId)?.name ?? NO_STORE_TITLE,
    subtitle: buildSubtitle(data, `${formatCount(list.toBuy.length, 'gift')} to buy`),
    hasCheckboxes: true,
    columnLabels: [],
    sections: buildRecipientSections(data.recipients, gifts).map((section) => ({
      heading: section.recipient.name,
      caption: '',
      rows: buildRows(section.gifts, formatCents, () => []),
    })),
    totals: [
      ['Left to buy', formatCents(list.toBuyCents)],
      ['Bought', formatCents(boughtCents)],
      ['Total', formatCents(list.toBuyCents + boughtCents)],
    ],
  };
}

/** Renders a print document as a black-and-white HTML page. All text is escaped here. */

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// A longer section may span pages. Moving it whole would leave the page before it mostly blank.
const MAX_UNBROKEN_ROW_COUNT = 6;

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { margin: 0; color: #000; font: 10.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 0; font-size: 22pt; overflow-wrap: anywhere; }
  p { margin: 2pt 0 12pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, .unbroken, .totals { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  td { border-top: 0.5pt solid #999; }
  thead th { border-bottom: 1.5pt solid #000; font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; }
  .heading { break-after: avoid; }
  .heading th { padding: 13pt 0 4pt; font-size: 12.5pt; }
  .heading span { float: right; font-size: 10pt; font-weight: normal; line-height: 17pt; }
  .detail { width: 23%; }
  .amount { width: 14%; padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }
  .notes { color: #444; font-size: 9pt; white-space: pre-line; }
  .check { width: 14pt; }
  .box { width: 10pt; height: 10pt; margin-top: 1pt; border: 1pt solid #000; border-radius: 2pt; line-height: 10pt; text-align: center; }
  .totals { width: 45%; margin: 16pt 0 0 auto; border-top: 1.5pt solid #000; }
  .totals td { border: 0; padding-top: 4pt; padding-bottom: 0; }
  .totals .amount { width: 50%; }
  .totals tr:last-child { font-size: 12pt; font-weight: bold; }
  .footnote { margin-top: 6pt; font-size: 9pt; text-align: right; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ESCAPES[character]);
}

function renderElement(tag, text, className = '') {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

function renderRow(row, hasCheckboxes) {
  return [
    '<tr>',
    hasCheckboxes ? `<td>${renderElement('div', row.isChecked ? '✓' : '', 'box')}</td>` : '',
    `<td>${escapeHtml(row.title)}${row.notes ? renderElement('div', row.notes, 'notes') : ''}</td>`,
    ...row.columns.map((text) => renderElement('td', text)),
    renderElement('td', row.price, 'amount'),
    '</tr>',
  ].join('');
}

function renderTable({ columnLabels, sections, hasCheckboxes }) {
  const headerCells = [
    ...(hasCheckboxes ? [renderElement('th', '', 'check')] : []),
    renderElement('th', 'Gift'),
    ...columnLabels.map((label) => renderElement('th', label, 'detail')),
    renderElement('th', 'Price', 'amount'),
  ];
  const span = `colspan="${headerCells.length}"`;
  const sectionRows = sections.flatMap(({ heading, caption, rows }) => [
    rows.length <= MAX_UNBROKEN_ROW_COUNT ? '<tbody class="unbroken">' : '<tbody>',
    `<tr class="heading"><th ${span}>${renderElement('span', caption)}${escapeHtml(heading)}</th></tr>`,
    rows.map((row) => renderRow(row, hasCheckboxes)).join('\n') ||
      `<tr><td ${span} class="notes">No gifts yet</td></tr>`,
    '</tbody>',
  ]);
  return `<table><thead><tr>${headerCells.join('')}</tr></thead>${sectionRows.join('\n')}</table>`;
}

/**
 * @param {{ title, subtitle, columnLabels, sections, totals, hasCheckboxes?, footnote? }} page
 *   A section is `{ heading, caption, rows }` and a total is `[label, amount]`.
 */
export function renderPrintHtml(page) {
  const totalRows = page.totals.map(
    ([label, amount]) =>
      `<tr>${renderElement('td', label)}${renderElement('td', amount, 'amount')}</tr>`,
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escapeHtml(page.title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
${renderElement('h1', page.title)}
${renderElement('p', page.subtitle)}
${renderTable(page)}
<table class="totals">${totalRows.join('')}</table>
${page.footnote ? renderElement('p', page.footnote, 'footnote') : ''}
</body>
</html>`;
}

import { t } from 'i18next';

import { buildShareUrl, listAddressLines } from '@/entities/listing';
import { resolveServerUrl } from '@/shared/api';
import { formatDate, getLanguage } from '@/shared/i18n';
import { joinParts } from '@/shared/lib';
import { lightTheme } from '@/shared/theme';

import type { Cell } from './cells';
import type { Column, Comparison, Row } from './comparison';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, type Markup } from './markup';

const { colors, categoryColors } = lightTheme;

const LOGO = html`<svg viewBox="0 0 1024 1024">
  <rect width="1024" height="1024" rx="228" fill="${colors.hero}" />
  <path
    fill="${colors.onHero}"
    d="M260 228h76a24 24 0 0 1 24 24v412h412a24 24 0 0 1 24 24v76a24 24 0 0 1-24 24H300a64 64 0 0 1-64-64V252a24 24 0 0 1 24-24z"
  />
  <path
    fill="${colors.brand}"
    fill-rule="evenodd"
    d="M416 608V418a190 190 0 1 1 190 190zM606 346a72 72 0 1 0 0 144 72 72 0 0 0 0-144z"
  />
</svg>`;

function renderImage({ listing: { category, thumbnail } }: Column): Markup {
  return html`<td>
    <div class="picture" style="background: ${categoryColors[category].container}">
      ${thumbnail && html`<img alt="" src="${resolveServerUrl(thumbnail)}" />`}
    </div>
  </td>`;
}

/** The pictures have a table of their own, because the main table's head repeats on each page. */
function renderImages(columns: Column[]): Markup | null {
  if (columns.every(({ listing }) => listing.thumbnail === null)) return null;
  return html`<table class="pictures">
    <col />
    <tr>
      <td></td>
      ${columns.map(renderImage)}
    </tr>
  </table>`;
}

function renderName({ listing }: Column): Markup {
  return html`<th scope="col">
    <p class="name">${listing.name}</p>
    ${listAddressLines(listing).map((line) => html`<p class="address muted">${line}</p>`)}
    <p class="status">
      ${listing.status === 'active' ? null : t(`listing.status.${listing.status}`)}
    </p>
  </th>`;
}

function renderBestCount({ bestCount: count }: Column): Markup {
  const label = t('compare.bestCount', { count });
  return count > 0
    ? html`<td><span class="badge best">★ ${label}</span></td>`
    : html`<td><span class="badge muted">${label}</span></td>`;
}

function renderCell({ text, isBest, isKnown }: Cell): Markup {
  if (isBest) return html`<td class="best">${text}</td>`;
  return isKnown ? html`<td>${text}</td>` : html`<td class="muted">${text}</td>`;
}

function renderRow({ label, cells }: Row): Markup {
  return html`<tr class="row">
    <th scope="row" class="muted">${label}</th>
    ${cells.map(renderCell)}
  </tr>`;
}

function renderSource({ listing: { id, source, updatedAt } }: Column): Markup {
  return html`<td>
    <p class="muted">${source}</p>
    <p class="muted">${formatDate(updatedAt)}</p>
    <a href="${buildShareUrl(id)}">${t('compare.document.openListing')}</a>
  </td>`;
}

function renderTable({ columns, groups }: Comparison): Markup {
  const bodies = groups.map(
    ({ title, rows }) =>
      html`<tbody>
        <tr class="group">
          <th colspan="${columns.length + 1}">${title}</th>
        </tr>
        ${rows.map(renderRow)}
      </tbody>`,
  );
  return html`<table>
    <col />
    <thead>
      <tr>
        <td></td>
        ${columns.map(renderName)}
      </tr>
      <tr>
        <td class="muted">★ ${t('compare.document.legend')}</td>
        ${columns.map(renderBestCount)}
      </tr>
    </thead>
    ${bodies}
    <tbody>
      <tr class="sources">
        <th class="muted">${t('compare.document.sources')}</th>
        ${columns.map(renderSource)}
      </tr>
    </tbody>
  </table>`;
}

interface DocumentOptions {
  /** In epoch milliseconds. */
  createdAt: number;
  /** The print view loads pictures from the network, so they are left out offline. */
  includesImages: boolean;
}

/** Returns the comparison as a page to print on A4, with a title that names its file. */
export function buildDocument(
  comparison: Comparison,
  { createdAt, includesImages }: DocumentOptions,
): { title: string; html: string } {
  const date = formatDate(createdAt);
  const category = t(`listing.categoryPlural.${comparison.category}`);
  const heading = t('compare.document.title', { category });
  const subheading = joinParts([
    t(`listing.categoryCount.${comparison.category}`, { count: comparison.columns.length }),
    t('compare.document.createdAt', { date }),
    t('detail.disclaimer'),
  ]);
  const page = html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${heading}</title>
        <style>
          ${DOCUMENT_STYLES}
        </style>
      </head>
      <body>
        <header>
          <div>
            <h1>${heading}</h1>
            <p class="muted">${subheading}</p>
          </div>
          <div class="brand">${LOGO} Lagepunkt</div>
        </header>
        ${includesImages ? renderImages(comparison.columns) : null} ${renderTable(comparison)}
      </body>
    </html>`;
  return { title: `Lagepunkt ${heading} ${date}`, html: page.source };
}

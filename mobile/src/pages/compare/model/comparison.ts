import { t } from 'i18next';

import {
  collectFactValues,
  describeFact,
  describeList,
  type FactKey,
  type FactValues,
  formatFlag,
  type ListKey,
} from '@/entities/listing';
import type { Category, ListingDetail } from '@/shared/api';
import type { IconName } from '@/shared/ui';

import { type Cell, type CellValue, markBestValues } from './cells';
import { ROW_GROUPS } from './rowGroups';

export interface Row {
  label: string;
  icon?: IconName;
  /** One for each column. */
  cells: Cell[];
}

export interface Column {
  listing: ListingDetail;
  bestCount: number;
}

export interface Comparison {
  category: Category;
  columns: Column[];
  groups: { title: string; rows: Row[] }[];
}

function describeUnknownValue(): CellValue {
  return { text: t('compare.unknown'), isKnown: false };
}

function describeFlag(flag: boolean): CellValue {
  return { text: formatFlag(flag), isKnown: true, score: Number(flag), flag };
}

function buildFactRows(valuesByColumn: FactValues[], keys: FactKey[]): Row[] {
  return keys.flatMap((key) => {
    const facts = valuesByColumn.map((values) => describeFact(values, key));
    const firstFact = facts.find((fact) => fact !== null);
    if (!firstFact) return [];
    const cells = markBestValues(facts.map((fact) => fact ?? describeUnknownValue()));
    return { label: firstFact.label, icon: firstFact.icon, cells };
  });
}

function buildListRows(valuesByColumn: FactValues[], key: ListKey): Row[] {
  const labelsByColumn = valuesByColumn.map((values) =>
    describeList(values, key).map(({ label }) => label),
  );
  return [...new Set(labelsByColumn.flat())].map((label) => ({
    label,
    cells: markBestValues(
      labelsByColumn.map((labels) =>
        labels.length === 0 ? describeUnknownValue() : describeFlag(labels.includes(label)),
      ),
    ),
  }));
}

/** Builds the table that screen and PDF show. Rows and groups without data are left out. */
export function buildComparison(
  category: Category,
  listings: ListingDetail[],
  now = new Date(),
): Comparison {
  const valuesByColumn = listings.map((listing) => collectFactValues(listing, now));
  const groups = ROW_GROUPS[category]
    .map((group) => ({
      title: t(group.titleKey),
      rows:
        'listKey' in group
          ? buildListRows(valuesByColumn, group.listKey)
          : buildFactRows(valuesByColumn, group.factKeys),
    }))
    .filter(({ rows }) => rows.length > 0);
  const rows = groups.flatMap((group) => group.rows);
  const columns = listings.map((listing, index) => ({
    listing,
    bestCount: rows.filter(({ cells }) => cells[index]?.isBest).length,
  }));
  return { category, columns, groups };
}

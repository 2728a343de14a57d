import type { Fact } from '@/entities/listing';

export type CellValue = Pick<Fact, 'text' | 'isKnown' | 'score' | 'flag'>;

export interface Cell extends CellValue {
  isBest: boolean;
}

/**
 * Marks the leaders of a row. A leader has to beat another known value, and values that read the
 * same are tied, even if they differ beyond the displayed decimals.
 */
export function markBestValues(values: CellValue[]): Cell[] {
  const rankedValues = values
    .filter(({ score }) => score !== undefined)
    .sort((first, second) => Number(second.score) - Number(first.score));
  const bestText = rankedValues[0]?.text;
  const hasWinner = rankedValues.some(({ text }) => text !== bestText);
  return values.map((value) => ({ ...value, isBest: hasWinner && value.text === bestText }));
}

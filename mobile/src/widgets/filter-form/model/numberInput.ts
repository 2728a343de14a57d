/** What a number input holds: a number, text that is no valid number, or null while it is empty. */
export type NumberEntry = number | string | null;

const INTEGER = /^(\d+|[1-9]\d{0,2}([.,]\d{3})+)$/;
const DECIMAL = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/** Reads a number of 0 or more. Either mark is accepted, because a keyboard may offer only one. */
export function parseNumberInput(text: string, allowsDecimals = false): NumberEntry {
  const compactText = text.replace(/\s/g, '');
  if (compactText === '') return null;
  if (allowsDecimals)
    return DECIMAL.test(compactText) ? Number(compactText.replace(',', '.')) : text;
  return INTEGER.test(compactText) ? Number(compactText.replace(/[.,]/g, '')) : text;
}

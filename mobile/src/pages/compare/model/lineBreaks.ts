/** A longer word does not fit into a narrow column. */
const LONG_WORD = /[^\s-]{14,}/g;
const COMPOUND_ENDING = /\B(zentrum|center|gebiet|park|halle|lager|logistik|spedition|transport)/g;

/** iOS has no automatic hyphenation, and would break "Distributionszentrum" at any letter. */
export function hyphenateCompounds(name: string): string {
  return name.replace(LONG_WORD, (word) => word.replace(COMPOUND_ENDING, '\u00AD$1'));
}

/** In a narrow cell, a line break before the unit is better than one inside it. */
export function allowBreakBeforeUnit(quantity: string): string {
  return quantity.replace(/\u00A0/g, ' ');
}

const MIN_WORD_LENGTH = 2;
const WORD_PATTERN = /[0-9a-zß-öø-ÿ]+/g;
const VARIABLE_SPELLING_PATTERN = /ae|oe|ue|ss|[aouäöüß]/g;
/** The spellings of a name that each typed spelling finds. */
const SPELLING_PATTERNS: Record<string, string> = {
  a: '[aä]',
  o: '[oö]',
  u: '[uü]',
  ae: '(?:ae|ä)',
  oe: '(?:oe|ö)',
  ue: '(?:ue|ü)',
  ss: '(?:ss|ß)',
  ä: '(?:ae|ä)',
  ö: '(?:oe|ö)',
  ü: '(?:ue|ü)',
  ß: '(?:ss|ß)',
};

interface TextPart {
  text: string;
  isMatch: boolean;
}

function buildWordPattern(word: string): string {
  const pattern = word.replace(
    VARIABLE_SPELLING_PATTERN,
    (typed) => SPELLING_PATTERNS[typed] ?? typed,
  );
  // A single letter matches at many indexes, so it only counts at the start.
  return word.length < MIN_WORD_LENGTH ? `^${pattern}` : pattern;
}

/** Splits `text` into the parts that a word of `query` matches, and the parts between them. */
export function splitAtMatches(text: string, query: string): TextPart[] {
  const words = query.normalize('NFC').toLowerCase().match(WORD_PATTERN);
  if (!words) return [{ text, isMatch: false }];
  const patterns = words
    .sort((first, second) => second.length - first.length)
    .map(buildWordPattern);
  // `split` puts the captured matches at the odd indexes.
  return text
    .split(new RegExp(`(${patterns.join('|')})`, 'i'))
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}

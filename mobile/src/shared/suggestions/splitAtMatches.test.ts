import { splitAtMatches } from './splitAtMatches';

function bracketMatches(text, query) {
  return splitAtMatches(text, query)
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

describe('splitAtMatches', () => {
  it.each(['muenster', 'MÜNSTER', 'munster', 'Mu\u0308nster'])('finds Münster by %j', (query) => {
    expect(bracketMatches('Bad Münstereifel', query)).toBe('Bad [Münster]eifel');
  });

  it('finds ß by ss', () => {
    expect(bracketMatches('Gießen', 'giess')).toBe('[Gieß]en');
  });

  it('finds words in any order and inside compounds', () => {
    expect(bracketMatches('Gewerbepark Nord', 'nord park')).toBe('Gewerbe[park] [Nord]');
  });

  it('finds a single letter only at the start', () => {
    expect(bracketMatches('Aachen', 'a')).toBe('[A]achen');
  });

  it('ignores punctuation in the query', () => {
    expect(bracketMatches('Halle (Saale)', 'halle (sa.*')).toBe('[Halle] ([Sa]ale)');
  });

  it.each(['Dortmnud', '\\('])('marks nothing for %j', (query) => {
    expect(bracketMatches('Dortmund', query)).toBe('Dortmund');
  });
});

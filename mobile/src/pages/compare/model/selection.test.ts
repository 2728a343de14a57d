import { parseListingIds } from './selection';

describe('parseListingIds', () => {
  it('drops a repeated id and keeps the order', () => {
    expect(parseListingIds('b,a,b')).toEqual(['b', 'a']);
  });

  it.each([undefined, '', 'a', 'a,a', 'a,b,c,d,e'])('refuses %p', (parameter) => {
    expect(parseListingIds(parameter)).toEqual([]);
  });
});

import { addMonths } from './dates';

describe('addMonths', () => {
  it('keeps the local day, also just after midnight', () => {
    expect(addMonths(new Date(2027, 0, 9, 0, 5), 0)).toBe('2027-01-09');
  });

  it('continues into the next year', () => {
    expect(addMonths(new Date(2027, 9, 15), 6)).toBe('2028-04-15');
  });

  it('stops at the last day of a shorter month', () => {
    expect(addMonths(new Date(2027, 0, 31), 1)).toBe('2027-02-28');
  });
});

import { parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each(['10000', '10.000', '10,000', '10 000', '10\u202F000', ' 10000 '])(
    'reads the area %j as 10000',
    (text) => {
      expect(parseNumberInput(text)).toBe(10_000);
    },
  );

  it('reads several digit groups', () => {
    expect(parseNumberInput('1.250.000')).toBe(1_250_000);
  });

  it.each(['10,5', '10.5', '10,50'])('reads the height %j as 10.5', (text) => {
    expect(parseNumberInput(text, true)).toBe(10.5);
  });

  it('accepts a decimal mark that has no digit after it yet', () => {
    expect(parseNumberInput('10,', true)).toBe(10);
  });

  it('reads 0 as a value', () => {
    expect(parseNumberInput('0')).toBe(0);
  });

  it('reads blank text as no value', () => {
    expect(parseNumberInput('  ')).toBeNull();
  });

  it.each(['-5', '10.00', '10.0000', '1e4', 'zehn', 'Infinity'])(
    'returns the invalid integer %j unchanged',
    (text) => {
      expect(parseNumberInput(text)).toBe(text);
    },
  );

  it.each(['-1,5', '1.250', '1,2,3', ','])('returns the invalid decimal %j unchanged', (text) => {
    expect(parseNumberInput(text, true)).toBe(text);
  });
});

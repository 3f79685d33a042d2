import { createNumberSchema, formatNumberInput, parseNumberInput } from './numberInput';

describe('parseNumberInput with a decimal point', () => {
  it.each([
    ['1,250.50', '1250.5'],
    ['1,250', '1250'],
    ['1,250,000', '1250000'],
    ['1,25,000', '125000'],
    ['1.250,50', '1250.5'],
    ['1.250', '1.25'],
    ['$200', '200'],
    ['200 €', '200'],
    ['25%', '25'],
    [' 1 250 ', '1250'],
    ['1’250', '1250'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['-$3', '-3'],
    ['0.000123', '0.000123'],
  ])('reads %p as %s', (text, value) => {
    expect(parseNumberInput(text, '.')).toEqual({ value });
  });

  it.each([
    ['  ', 'empty'],
    ['abc', 'invalid'],
    ['$', 'invalid'],
    ['1e5', 'invalid'],
    ['5k', 'invalid'],
    ['1.2.3', 'invalid'],
    ['12,34.5', 'invalid'],
    ['1,25', 'ambiguous'],
    ['0,125', 'ambiguous'],
  ])('refuses %p as %s', (text, error) => {
    expect(parseNumberInput(text, '.')).toEqual({ error });
  });
});

describe('parseNumberInput with a decimal comma', () => {
  it.each([
    ['1250,5', '1250.5'],
    ['1.250,50', '1250.5'],
    ['1,250.50', '1250.5'],
    ['12.5', '12.5'],
    ['0.125', '0.125'],
  ])('reads %p as %s', (text, value) => {
    expect(parseNumberInput(text, ',')).toEqual({ value });
  });

  it('refuses a point that could group thousands', () => {
    expect(parseNumberInput('1.250', ',')).toEqual({ error: 'ambiguous' });
  });
});

describe('formatNumberInput', () => {
  it.each([
    ['1250.50000000', '1250.5'],
    ['100', '100'],
    ['0', '0'],
    ['0.0000001', '0.0000001'],
    [0.07 * 100, '7'],
    [null, ''],
  ])('writes %p as %p', (value, expected) => {
    expect(formatNumberInput(value)).toBe(expected);
  });
});

describe('createNumberSchema', () => {
  const schema = createNumberSchema((value) => (value < 1 ? 'Enter at least 1.' : undefined));

  it('accepts a number that passes the check', () => {
    expect(schema.isValidSync('$1,250')).toBe(true);
  });

  it.each([
    [undefined, 'Enter a number.'],
    ['1,25', 'That could be read two ways. Write it like 1250.5.'],
    ['0.5', 'Enter at least 1.'],
  ])('refuses %p with its message', (text, message) => {
    expect(() => schema.validateSync(text)).toThrow(message);
  });
});

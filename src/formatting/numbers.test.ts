import {
  formatCurrency,
  formatLargeCurrency,
  formatLead,
  formatPercent,
  formatPrice,
  formatShareCount,
  formatShares,
  getDirection,
} from './numbers';

describe('formatCurrency', () => {
  it.each([
    ['12345678.9', 'USD', {}, '$12,345,678.90'],
    ['-164.2', 'USD', {}, '−$164.20'],
    ['1094.2', 'USD', { signed: true }, '+$1,094.20'],
    ['1094.6', 'USD', { whole: true }, '$1,095'],
    ['170.00', 'USD', { trimZeros: true }, '$170'],
    ['170.50', 'USD', { trimZeros: true }, '$170.50'],
    ['920', 'EUR', {}, '€920.00'],
    ['1234567.4', 'JPY', {}, '¥1,234,567'],
  ])('formats %s %s with %j as %s', (value, currency, options, expected) => {
    expect(formatCurrency(value, currency, options)).toBe(expected);
  });

  it('gives no sign to an amount that rounds to zero', () => {
    expect(formatCurrency('-0.004', 'USD', { signed: true })).toBe('$0.00');
  });

  it.each([null, undefined, '', 'NaN'])('shows %p as unknown instead of zero', (value) => {
    expect(formatCurrency(value, 'USD')).toBe('—');
  });
});

describe('formatPrice', () => {
  it('keeps the decimals of a price below one cent', () => {
    expect(formatPrice('0.0042', 'USD')).toBe('$0.0042');
  });

  it('rounds an ordinary price to cents', () => {
    expect(formatPrice('187.3049', 'USD')).toBe('$187.30');
  });
});

describe('formatLargeCurrency', () => {
  it.each([
    ['4560000000000', '$4.6 trillion'],
    ['405000000000', '$405 billion'],
    ['950000', '$950,000'],
    [null, '—'],
  ])('formats %s as %s', (value, expected) => {
    expect(formatLargeCurrency(value, 'USD')).toBe(expected);
  });
});

describe('formatPercent', () => {
  it.each([
    [0.35, {}, '35.0%'],
    [0.35, { trimZeros: true }, '35%'],
    [0.024, { signed: true, digits: 2 }, '+2.40%'],
    [-0.011, { digits: 2 }, '−1.10%'],
    [-0.00001, { signed: true }, '0.0%'],
  ])('formats %d with %j as %s', (fraction, options, expected) => {
    expect(formatPercent(fraction, options)).toBe(expected);
  });
});

describe('shares', () => {
  it.each([
    ['240.00000000', '240'],
    ['0.000123', '0.000123'],
    ['-10', '−10'],
  ])('formats the quantity %s as %s', (quantity, expected) => {
    expect(formatShares(quantity)).toBe(expected);
  });

  it.each([
    ['1.000', '1 share'],
    ['0.5', '0.5 shares'],
    ['1200', '1,200 shares'],
  ])('counts %s as %s', (quantity, expected) => {
    expect(formatShareCount(quantity)).toBe(expected);
  });
});

describe('formatLead', () => {
  it.each([
    [0.082, '8.2 pts ahead'],
    [-0.071, '7.1 pts behind'],
    [0.0004, 'Level'],
  ])('formats %d as %s', (difference, expected) => {
    expect(formatLead(difference)).toBe(expected);
  });
});

describe('getDirection', () => {
  it.each([
    ['+$1.00', 'gain'],
    ['−$1.00', 'loss'],
    ['$0.00', null],
    ['—', null],
  ])('reads %s as %s', (text, expected) => {
    expect(getDirection(text)).toBe(expected);
  });
});

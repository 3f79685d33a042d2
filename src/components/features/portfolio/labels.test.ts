import { formatWeight, getTradingDayLabel, getWarningText } from './labels';

afterEach(() => jest.useRealTimers());

describe('getWarningText', () => {
  const warning = { kind: 'position', name: 'NVDA', weight: '0.35', limit: '0.2', is_fund: false } as const;

  it.each([
    [{}, 'NVDA is 35% of your portfolio, above 20%.'],
    [{ weight: '0.204' }, 'NVDA is 20.4% of your portfolio, above 20%.'],
    [{ weight: '0.2001' }, 'NVDA is 20.01% of your portfolio, above 20%.'],
    [{ name: 'VOO', is_fund: true }, 'VOO, a fund, is 35% of your portfolio, above 20%.'],
    [{ kind: 'sector', name: 'Technology', weight: '0.56', limit: '0.4' }, 'Technology is 56%, above 40%.'],
  ] as const)('formats %j', (overrides, expected) => {
    expect(getWarningText({ ...warning, ...overrides })).toBe(expected);
  });

  it('does not call one account the portfolio', () => {
    expect(getWarningText(warning, 'account-1')).toBe('NVDA is 35% of this account, above 20%.');
  });
});

it('names Friday as the trading day on a Sunday', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });

  expect(getTradingDayLabel('2027-01-08')).toBe('on Friday');
});

it.each([
  ['0', '0.0%'],
  ['0.00001', '<0.1%'],
  ['-0.00001', '<0.1%'],
  ['-0.05', '−5.0%'],
  [null, '—'],
])('formats a weight of %s as %s', (weight, expected) => {
  expect(formatWeight(weight)).toBe(expected);
});

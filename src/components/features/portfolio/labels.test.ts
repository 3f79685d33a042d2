import { buildWeekChange } from '@test/factories/portfolio';

import { getTradingDayLabel, getWarningText } from './labels';
import { getChangeSubtitle, getChangeTitle } from './weekChanges';

afterEach(() => jest.useRealTimers());

describe('getWarningText', () => {
  const warning = { kind: 'position', name: 'NVDA', weight: '0.35', limit: '0.2', is_fund: false } as const;

  it.each([
    [{}, 'NVDA is 35% of your portfolio, above 20%.'],
    [{ weight: '0.204' }, 'NVDA is 20.4% of your portfolio, above 20%.'],
    [{ weight: '0.2001' }, 'NVDA is 20.01% of your portfolio, above 20%.'],
    [{ name: 'VOO', is_fund: true }, 'VOO, a fund, is 35% of your portfolio, above 20%.'],
    [{ kind: 'sector', name: 'Technology', weight: '0.56', limit: '0.4' }, 'Technology is 56%, above 40%.'],
  ] as const)('words %j', (overrides, expected) => {
    expect(getWarningText({ ...warning, ...overrides })).toBe(expected);
  });
});

it('names Friday as the trading day on a Sunday', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });

  expect(getTradingDayLabel('2027-01-08')).toBe('on Friday');
});

describe('week changes', () => {
  it.each([
    [{ price_return: -0.032 }, 'Nvidia fell 3.2%'],
    [{ price_return: null }, 'Nvidia'],
    [{ kind: 'sell', quantity: '-2.5' }, 'Sold 2.5 NVDA'],
    [{ kind: 'limit_crossed', symbol: null, name: 'Technology', limit: '0.4' }, 'Technology went above 40%'],
    [{ kind: 'transfer_in', symbol: null, name: null }, 'Cash transferred in'],
  ] as const)('titles %j', (overrides, expected) => {
    expect(getChangeTitle(buildWeekChange(overrides))).toBe(expected);
  });

  it.each([
    [{ opening_weight: '0.34', closing_weight: '0.35' }, 'Weight 34.0% → 35.0%'],
    [{ opening_weight: '0.3501', closing_weight: '0.35' }, 'Weight stayed at 35.0%'],
    [{ date: '2020-03-06', account_name: 'Roth IRA' }, 'Mar 6, 2020 · Roth IRA'],
  ])('subtitles %j', (overrides, expected) => {
    expect(getChangeSubtitle(buildWeekChange(overrides))).toBe(expected);
  });
});

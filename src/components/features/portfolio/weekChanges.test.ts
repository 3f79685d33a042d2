import { buildWeekChange } from '@test/factories/portfolio';

import { getChangeSubtitle, getChangeTitle } from './weekChanges';

describe('a week change', () => {
  it.each([
    [{ price_return: -0.032 }, 'Nvidia fell 3.2%'],
    [{ price_return: null }, 'Nvidia'],
    [{ kind: 'sell', quantity: '-2.5' }, 'Sold 2.5 NVDA'],
    [{ kind: 'limit_crossed', symbol: null, name: 'Technology', limit: '0.4' }, 'Technology went above 40%'],
    [{ kind: 'transfer_in', symbol: null, name: null }, 'Cash transferred in'],
  ] as const)('formats the title of %j', (overrides, expected) => {
    expect(getChangeTitle(buildWeekChange(overrides))).toBe(expected);
  });

  it.each([
    [{ opening_weight: '0.34', closing_weight: '0.35' }, 'Weight 34.0% → 35.0%'],
    [{ opening_weight: '0.3501', closing_weight: '0.35' }, 'Weight stayed at 35.0%'],
    [{ opening_weight: '0.354', closing_weight: '0.35', price_return: 0.042 }, 'Weight now 35.0%'],
    [{ opening_weight: '0.354', closing_weight: '0.35', price_return: -0.042 }, 'Weight 35.4% → 35.0%'],
    [{ date: '2020-03-06', account_name: 'Roth IRA' }, 'Mar 6, 2020 · Roth IRA'],
  ])('formats the subtitle of %j', (overrides, expected) => {
    expect(getChangeSubtitle(buildWeekChange(overrides))).toBe(expected);
  });
});

import { buildPortfolio, buildPosition } from '@test/factories/portfolio';

import { findHoldingSummary } from './holdingSummary';

it.each([
  [{ cost_basis: '300', quantity: '10' }, '30'],
  [{ cost_basis: '300', quantity: '2', multiplier: '100' }, '1.5'],
  [{ cost_basis: '-300', quantity: '-10' }, '30'],
  [{ cost_basis: '300', quantity: '0' }, null],
  [{ cost_basis: null }, null],
])('gives %j an average cost of %s', (fields, expected) => {
  const portfolio = buildPortfolio({ holdings: [buildPosition(fields)] });

  expect(findHoldingSummary(portfolio, 'NVDA')?.average_cost).toBe(expected);
});

it.each([
  ['0.2', false],
  ['0.201', true],
  [null, false],
])('compares a weight of %s with the limit of 0.2', (weight, expected) => {
  const portfolio = buildPortfolio({ holdings: [buildPosition({ weight })] });

  expect(findHoldingSummary(portfolio, 'NVDA')?.is_above_limit).toBe(expected);
});

it('finds nothing for a symbol that is not held', () => {
  expect(findHoldingSummary(buildPortfolio(), 'TSLA')).toBeUndefined();
});

import { buildPosition } from '@test/factories/portfolio';

import { buildHoldingsItems, getHoldingsItemKey, sortPositions } from './holdingsList';

const POSITIONS = [
  buildPosition({ symbol: 'UNKNOWN', name: 'eBay', value: null, day_return: null, gain_return: null }),
  buildPosition({ symbol: 'SHORT', name: 'Zoom', value: '-50', day_return: 0.03, gain_return: -0.2 }),
  buildPosition({ symbol: 'SMALL', name: 'Apple', value: '90', day_return: -0.01, gain_return: 0.5 }),
  buildPosition({ symbol: 'LARGE', name: 'Ford', value: '1000', day_return: 0, gain_return: 0.1 }),
];

describe('sortPositions', () => {
  it.each([
    ['value', ['LARGE', 'SMALL', 'SHORT', 'UNKNOWN']],
    ['dayReturn', ['SHORT', 'LARGE', 'SMALL', 'UNKNOWN']],
    ['gainReturn', ['SMALL', 'LARGE', 'SHORT', 'UNKNOWN']],
    ['name', ['SMALL', 'UNKNOWN', 'LARGE', 'SHORT']],
  ] as const)('sorts by %s', (order, expectedSymbols) => {
    expect(sortPositions(POSITIONS, order).map(({ symbol }) => symbol)).toEqual(expectedSymbols);
  });
});

it('gives a position with the symbol "cash" a key of its own', () => {
  const items = buildHoldingsItems([buildPosition({ symbol: 'cash' })], 'value');

  expect(items.map(getHoldingsItemKey)).toEqual(['header', 'position:cash', 'cash']);
});

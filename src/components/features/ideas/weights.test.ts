import {
  MAX_ITEM_COUNT,
  MIN_ITEM_COUNT,
  equalizeWeights,
  preserveEqualWeights,
  sumWeights,
  toFraction,
} from './weights';

const buildItems = (...weights: string[]) => weights.map((weight) => ({ weight }));

describe('sumWeights', () => {
  it.each([
    [['50', '49.99'], true],
    [['50', '50.01'], true],
    [['50', '49.98'], false],
    [['50', '50.0101'], false],
    [['33.3 %', '33.3', ' 33.4'], true],
  ])('reports whether %j is within 0.01 of 100', (weights, expected) => {
    expect(sumWeights(buildItems(...weights)).isComplete).toBe(expected);
  });

  it('counts unreadable text as 0', () => {
    expect(sumWeights(buildItems('40', '', 'abc')).total).toBe(0.4);
  });
});

describe('equalizeWeights', () => {
  it('gives the remainder to the first items', () => {
    expect(equalizeWeights(buildItems('', '', ''))).toEqual(buildItems('33.34', '33.33', '33.33'));
  });

  it('sums to exactly 100% for every item count', () => {
    for (let itemCount = MIN_ITEM_COUNT; itemCount <= MAX_ITEM_COUNT; itemCount++) {
      expect(sumWeights(equalizeWeights(buildItems(...Array(itemCount).fill('')))).total).toBe(1);
    }
  });
});

describe('preserveEqualWeights', () => {
  it('equalizes again after an item joins equal weights', () => {
    expect(preserveEqualWeights(buildItems('100'), buildItems('100', ''))).toEqual(buildItems('50', '50'));
  });

  it('keeps unequal weights', () => {
    expect(preserveEqualWeights(buildItems('40', '50'), buildItems('40', '50', ''))).toEqual(
      buildItems('40', '50', ''),
    );
  });
});

it('converts a percentage to a fraction without floating-point error', () => {
  expect(toFraction('14.35%')).toBe('0.1435');
});

import type { AllocationSlice } from '@/services/api/generated';

import { buildColoredSlices } from './allocation';

const SLICES: AllocationSlice[] = [
  { kind: 'sector', sector: 'Technology', value: '500', weight: '0.5' },
  { kind: 'funds', sector: null, value: '375', weight: '0.375' },
  { kind: 'cash', sector: null, value: '125', weight: '0.125' },
];

it('keeps every slice when the palette has enough colors', () => {
  expect(buildColoredSlices(SLICES, 'direct', ['blue', 'teal', 'gray'])).toMatchObject([
    { name: 'Technology', color: 'blue' },
    { name: 'Funds', color: 'teal' },
    { name: 'Cash', color: 'gray' },
  ]);
});

it('combines the slices that would share the last color', () => {
  expect(buildColoredSlices(SLICES, 'direct', ['blue', 'gray'])).toMatchObject([
    { name: 'Technology' },
    { name: 'Everything else', color: 'gray', value: 500, weight: 0.5, parts: [{ name: 'Funds' }, { name: 'Cash' }] },
  ]);
});

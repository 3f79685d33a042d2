import { i18n } from '@/i18n';
import type { AllocationSlice } from '@/services/api/generated';

export interface NamedSlice {
  name: string;
  value: number;
  weight: number;
}

export interface ColoredSlice extends NamedSlice {
  color: string;
  /** The slices that "Everything else" combines. Empty for any other slice. */
  parts: NamedSlice[];
}

export type AllocationView = 'direct' | 'lookThrough';

function getSliceName({ kind, sector }: AllocationSlice, view: AllocationView): string {
  if (kind === 'sector') return sector ?? '';
  // In the look-through view, the funds slice holds only what their known constituents leave over.
  if (kind === 'funds' && view === 'lookThrough') return i18n.t('portfolio:concentration.uncoveredSlice');
  return i18n.t(`portfolio:concentration.slices.${kind}`);
}

function combineSlices(parts: NamedSlice[]): Omit<ColoredSlice, 'color'> {
  return {
    name: i18n.t('portfolio:concentration.otherSlices'),
    value: parts.reduce((sum, { value }) => sum + value, 0),
    weight: parts.reduce((sum, { weight }) => sum + weight, 0),
    parts,
  };
}

/** Gives each slice its own color of `palette`. Where colors run out, the last covers all remaining slices as one. */
export function buildColoredSlices(
  slices: readonly AllocationSlice[],
  view: AllocationView,
  palette: readonly string[],
): ColoredSlice[] {
  const namedSlices = slices.map((slice) => ({
    name: getSliceName(slice, view),
    value: Number(slice.value),
    weight: Number(slice.weight),
  }));
  return palette.flatMap((color, index) => {
    const slice = namedSlices[index];
    if (!slice) return [];
    const isOverflow = index === palette.length - 1 && namedSlices.length > palette.length;
    return isOverflow ? { ...combineSlices(namedSlices.slice(index)), color } : { ...slice, parts: [], color };
  });
}

import { COLORS, type ColorName, GRADIENTS, TINTS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = ['primary', 'secondary', 'accent', 'gain', 'loss', 'warning'];
const SURFACE_COLORS: ColorName[] = ['background', 'card', 'bar'];
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface): [ColorName, ColorName] => [text, surface])),
  ['secondary', 'control'],
  ['primary', 'controlSelected'],
  ['gain', 'control'],
  ['loss', 'control'],
  ['accent', 'accentSoft'],
  ['gain', 'gainSoft'],
  ['loss', 'lossSoft'],
  ['warning', 'warningSoft'],
  ['onButton', 'button'],
  ['onButton', 'danger'],
  ['onButton', 'muted'],
  ['onButton', 'toast'],
  ['toastAction', 'toast'],
];

// WCAG 2 relative luminance.
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s colors', (scheme) => {
  it.each(TEXT_PAIRS)('has legible %s text on %s', (text, surface) => {
    expect(calculateContrastRatio(COLORS[scheme][text], COLORS[scheme][surface])).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });

  it('draws a selected segment lighter than its track', () => {
    const { controlSelected, control } = COLORS[scheme];

    expect(calculateLuminance(controlSelected)).toBeGreaterThan(calculateLuminance(control));
  });

  it.each(Object.entries(TINTS[scheme]))('has legible text on the %s tile', (_name, { foreground, background }) => {
    expect(calculateContrastRatio(foreground, background)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});

it.each(Object.entries(GRADIENTS))('has legible white text on the light end of the %s gradient', (_name, [color]) => {
  expect(calculateContrastRatio(COLORS.light.onButton, color)).toBeGreaterThan(MIN_CONTRAST_RATIO);
});

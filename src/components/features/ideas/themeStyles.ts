import type { IconName } from '@/components/base/Icon';
import type { GradientName } from '@/constants/colors';

export interface ThemeStyle {
  icon: IconName;
  gradient: GradientName;
}

const PRESET_STYLES = new Map<string, ThemeStyle>([
  ['clean-energy', { icon: 'lightning-bolt', gradient: 'green' }],
  ['steady-dividends', { icon: 'cash-multiple', gradient: 'amber' }],
  ['cybersecurity', { icon: 'shield', gradient: 'indigo' }],
  ['health-care', { icon: 'heart', gradient: 'pink' }],
  ['cloud-software', { icon: 'cloud', gradient: 'blue' }],
  ['whole-world', { icon: 'earth', gradient: 'gray' }],
  ['chip-makers', { icon: 'memory', gradient: 'indigo' }],
  ['artificial-intelligence', { icon: 'creation', gradient: 'pink' }],
  ['robotics', { icon: 'robot-industrial', gradient: 'amber' }],
  ['banks-and-payments', { icon: 'credit-card', gradient: 'green' }],
  ['everyday-brands', { icon: 'cart', gradient: 'gray' }],
  ['streaming', { icon: 'play-circle', gradient: 'blue' }],
]);
const DEFAULT_STYLE: ThemeStyle = { icon: 'basket', gradient: 'brand' };

/** `theme` is a preset's id, the user's description, or empty. */
export function getThemeStyle(theme: string): ThemeStyle {
  return PRESET_STYLES.get(theme) ?? DEFAULT_STYLE;
}

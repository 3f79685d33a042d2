import type { ChipTone } from '@/components/base/Chip';
import type { IconName } from '@/components/base/Icon';
import type { Tint } from '@/constants/colors';

import type { DisplayStatus } from './orderText';

export const STATUS_STYLES: Record<DisplayStatus, { icon: IconName; tint: Tint; tone: ChipTone }> = {
  draft: { icon: 'file-document-edit', tint: 'indigo', tone: 'accent' },
  confirmed: { icon: 'send', tint: 'indigo', tone: 'accent' },
  submitted: { icon: 'timer-sand', tint: 'indigo', tone: 'accent' },
  partly_filled: { icon: 'circle-half-full', tint: 'amber', tone: 'warning' },
  filled: { icon: 'check-bold', tint: 'teal', tone: 'gain' },
  rejected: { icon: 'close-thick', tint: 'pink', tone: 'loss' },
  cancelled: { icon: 'cancel', tint: 'gray', tone: 'neutral' },
  unknown: { icon: 'help', tint: 'amber', tone: 'warning' },
};

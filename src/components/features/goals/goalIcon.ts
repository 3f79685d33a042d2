import type { IconName } from '@/components/base/Icon';

const ICON_PATTERNS: [RegExp, IconName][] = [
  [/\b(house|home|apartment|flat|mortgage|down payment)\b/i, 'home'],
  [/\b(retire\w*|pension)\b/i, 'umbrella-beach'],
  [/\b(degree|college|school|university|tuition|education)\b/i, 'school'],
  [/\b(car|truck)\b/i, 'car'],
  [/\b(trip|travel|vacation|holiday|sabbatical)\b/i, 'airplane'],
  [/\b(wedding|honeymoon)\b/i, 'ring'],
  [/\b(emergency|rainy day|safety)\b/i, 'lifebuoy'],
  [/\b(baby|kids?|child|children)\b/i, 'baby-carriage'],
];

export function getGoalIcon(goalName: string): IconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(goalName))?.[1] ?? 'flag';
}

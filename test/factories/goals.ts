import type { GoalProgress } from '@/services/api/generated';

export function buildGoal(overrides: Partial<GoalProgress> = {}): GoalProgress {
  return {
    id: 'goal-1',
    name: 'House deposit',
    currency: 'USD',
    target_amount: '150000',
    target_date: '2029-06-15',
    status: 'in_progress',
    current_amount: '96210',
    progress: '0.6414',
    remaining_amount: '53790',
    months_left: 29,
    monthly_amount: '1854.83',
    accounts: [{ id: 'account-1', name: 'Individual', value: '96210' }],
    overlapping_goal_names: [],
    ...overrides,
  };
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { GoalProgress } from '@/services/api/generated';
import { pressButton } from '@test/actions';
import { replyWithNetworkError, stubApi } from '@test/api';
import { buildAccount } from '@test/factories/brokers';
import { buildGoal } from '@test/factories/goals';
import { renderScreen } from '@test/render';

beforeEach(() => {
  stubApi('GET /goals', { results: [] });
  stubApi('GET /accounts', { results: [buildAccount(), buildAccount({ id: 'account-2', name: 'Roth IRA' })] });
});

describe('Goals', () => {
  it.each<[Partial<GoalProgress>, string]>([
    [{}, '$96,210 of $150,000'],
    [{}, '29 months left'],
    [{ monthly_amount: '1854.01' }, '$1,855 a month gets you there'],
    [{ months_left: 338 }, '28 years left'],
    [{ progress: '0.998' }, '99%'],
    [{ status: 'reached', progress: '1.28' }, 'Reached'],
    [{ status: 'overdue' }, '$53,790 to go. Tap to pick a new date.'],
    [{ currency: 'JPY' }, '¥96,210 of ¥150,000'],
    [{ overlapping_goal_names: ['Retirement'] }, 'Counts the same money as Retirement'],
    [{ accounts: [], current_amount: null, progress: null }, 'Choose an account to track progress.'],
  ])('shows a goal with %j as "%s"', async (overrides, expectedText) => {
    stubApi('GET /goals', { results: [buildGoal(overrides)] });
    await renderScreen('Goals');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Goal editor', () => {
  async function fillNewGoal(name: string, amount: string) {
    const result = await renderScreen('GoalEditor');
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    fireEvent.changeText(screen.getByLabelText('Target amount'), amount);
    return result;
  }

  it('saves the values as people type them', async () => {
    const createGoal = stubApi('POST /goals', buildGoal());
    const { getCurrentRoute } = await fillNewGoal(' House deposit ', '$150,000.50');
    fireEvent(screen.getByLabelText('Target date'), 'change', new Date(2099, 5, 15));
    fireEvent.press(screen.getByRole('checkbox', { name: /Roth IRA/ }));
    await pressButton('Save goal');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Origin'));
    expect(createGoal.mock.lastCall?.[0].body).toEqual({
      name: 'House deposit',
      target_amount: '150000.50',
      target_date: '2099-06-15',
      account_ids: ['account-1'],
    });
  });

  it.each([
    [' ', '1000', 'Give your goal a name.'],
    ['x'.repeat(81), '1000', 'Keep the name to 80 characters or fewer.'],
    ['Car', '0', 'Enter an amount from 1 to 1,000,000,000,000.'],
    ['Car', 'a lot', 'Enter a number, such as 1250.5.'],
  ])('refuses the name "%s" with the amount "%s"', async (name, amount, message) => {
    await fillNewGoal(name, amount);
    await pressButton('Save goal');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    stubApi('POST /goals', replyWithNetworkError());
    await fillNewGoal('Car', '20000');
    await pressButton('Save goal');

    expect(await screen.findByText(/We couldn’t reach Plainstake/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Car')).toBeOnTheScreen();
  });

  it('asks before it discards input', async () => {
    await fillNewGoal('Car', '');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['150000.00', '150,000'],
    ['1250.50', '1,250.50'],
  ])('shows the stored amount %s as "%s"', async (amount, expectedText) => {
    stubApi('GET /goals', { results: [buildGoal({ target_amount: amount })] });
    await renderScreen('GoalEditor', { params: { goalId: 'goal-1' } });

    expect(await screen.findByLabelText('Target amount')).toHaveDisplayValue(expectedText);
  });

  it('removes the group separators while the amount is edited', async () => {
    stubApi('GET /goals', { results: [buildGoal()] });
    await renderScreen('GoalEditor', { params: { goalId: 'goal-1' } });

    fireEvent(await screen.findByLabelText('Target amount'), 'focus');

    expect(screen.getByLabelText('Target amount')).toHaveDisplayValue('150000');
  });

  it('says that a goal keeps the currency it was set in', async () => {
    stubApi('GET /goals', { results: [buildGoal({ currency: 'EUR' })] });
    await renderScreen('GoalEditor', { params: { goalId: 'goal-1' } });

    expect(await screen.findByText('This goal stays in EUR, the currency it was set in.')).toBeOnTheScreen();
  });

  it('names the other goal that counts an account', async () => {
    stubApi('GET /goals', { results: [buildGoal()] });
    await renderScreen('GoalEditor');

    expect(await screen.findByText('Also counts for House deposit')).toBeOnTheScreen();
  });
});

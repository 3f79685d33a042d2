import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton } from '@test/actions';
import { renderWithProviders } from '@test/render';

import { TermLink } from './TermLink';

const TERM = 'Time-weighted';
const EXPLANATION = 'Deposits do not count as gains.';

async function openSheet() {
  const app = await renderWithProviders(<TermLink label={TERM} explanation={EXPLANATION} />);
  await pressButton(TERM);
  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  return app;
}

it('hides the screen from screen readers while it is open', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: TERM })).toBeNull();
});

it('shows the screen to screen readers again once it closes', async () => {
  await openSheet();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: TERM })).toBeOnTheScreen();
});

it('closes on Android’s back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();

  act(() => void addEventListener.mock.lastCall?.[1]({} as never));

  expect(screen.queryByText(EXPLANATION)).toBeNull();
});

it('closes when another screen opens', async () => {
  const { navigate } = await openSheet();

  await navigate('DisclaimerDetail');

  expect(screen.queryByText(EXPLANATION)).toBeNull();
});

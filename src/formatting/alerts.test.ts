import { buildAlert, buildRecapAlert, buildTrigger } from '@test/factories/alerts';

import { formatAlertStatus, formatAlertTitle, formatTriggerTitle } from './alerts';

it.each([
  [buildAlert(), 'NVDA below $170'],
  [buildAlert({ kind: 'price_above', threshold: '1250.5' }), 'NVDA above $1,250.50'],
  [buildAlert({ threshold: '0.0125' }), 'NVDA below $0.0125'],
  [buildAlert({ threshold: '2500', currency: 'JPY' }), 'NVDA below ¥2,500'],
  [buildAlert({ kind: 'pct_move', threshold: '2.5' }), 'NVDA moves 2.5% in a day'],
  [buildRecapAlert('MON 08:00'), 'Weekly recap'],
  [buildRecapAlert('WEEKDAYS 08:00'), 'Daily recap'],
])('formats the title of alert %#', (alert, expected) => {
  expect(formatAlertTitle(alert)).toBe(expected);
});

it.each([
  [buildAlert(), /^Now \$187\.30 · 9\.2%\saway$/],
  [buildAlert({ status: 'paused' }), /^Now \$187\.30$/],
  [buildAlert({ is_condition_met: true, distance: '0' }), /^Now \$187\.30 · already\sthere$/],
  [buildAlert({ kind: 'pct_move', distance: '0.023' }), /^Today \+0\.7% · 2\.3%\saway$/],
  [buildAlert({ kind: 'pct_move', trading_day: '2027-01-08' }), /^Friday \+0\.7% · /],
  [buildAlert({ price: null, distance: null }), /^No price right now$/],
  [buildRecapAlert('WEEKDAYS 17:30'), /^Weekdays at 5:30\sPM$/],
])('formats the status of alert %#', (alert, expected) => {
  expect(formatAlertStatus(alert)).toMatch(expected);
});

it.each([
  [buildTrigger(), 'NVDA fell below $170'],
  [buildTrigger({ kind: 'pct_move', threshold: '3' }), 'NVDA moved −3.1%'],
  [buildTrigger({ kind: 'recap', schedule: 'MON 08:00', change: '0.013' }), 'Your week: +1.3%'],
  [buildTrigger({ kind: 'recap', schedule: 'DAILY 08:00', change: null }), 'Daily recap'],
])('formats the title of trigger %#', (trigger, expected) => {
  expect(formatTriggerTitle(trigger)).toBe(expected);
});

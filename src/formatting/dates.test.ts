import {
  countDaysUntil,
  formatAsOf,
  formatDate,
  formatRelativeDay,
  formatShortDate,
  formatTime,
  parseDate,
  toIsoDate,
} from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 30) }));
afterEach(() => jest.useRealTimers());

describe('dates', () => {
  it('reads a date without a time as local midnight', () => {
    expect(parseDate('2027-01-06')).toEqual(new Date(2027, 0, 6));
  });

  it('writes the local calendar day late in the evening', () => {
    expect(toIsoDate(new Date())).toBe('2027-01-08');
  });

  it('formats a full date', () => {
    expect(formatDate('2027-01-06')).toBe('Jan 6, 2027');
  });

  it('includes the year in a short date only when it is another year', () => {
    expect([formatShortDate('2027-01-06'), formatShortDate('2026-12-31')]).toEqual(['Jan 6', 'Dec 31, 2026']);
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysUntil('2027-04-08')).toBe(90);
  });

  it('shows only the time of a timestamp from today', () => {
    expect(formatAsOf(new Date(2027, 0, 8, 14, 41).toISOString())).toMatch(/^2:41\sPM$/);
  });

  it('adds the date to an older timestamp', () => {
    expect(formatAsOf(new Date(2027, 0, 6, 14, 41).toISOString())).toMatch(/^Jan 6, 2:41\sPM$/);
  });

  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-05', 'Tuesday'],
    ['2027-01-01', 'Jan 1'],
    ['2027-01-12', 'Jan 12'],
  ])('names %s as %s', (date, expected) => {
    expect(formatRelativeDay(date)).toBe(expected);
  });
});

it('follows a change of the device’s time zone', () => {
  const tokyoOffsetMinutes = -540;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(tokyoOffsetMinutes);

  expect(formatTime('2027-01-08T01:30:00Z')).toMatch(/^10:30\sAM$/);
});

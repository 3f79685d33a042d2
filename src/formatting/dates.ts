import { i18n } from '@/i18n';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Dates appear inside English sentences, so only an English device locale sets their order and clock.
const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
const dateLocale = deviceLocale.startsWith('en') ? deviceLocale : 'en-US';

function createDateFormatter(options: Intl.DateTimeFormatOptions): (isoDate: string) => string {
  // A formatter keeps the time zone of its creation, and the device's can change while the app runs.
  const utcFormat = new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' });
  return (isoDate) => {
    const date = parseDate(isoDate);
    return utcFormat.format(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
  };
}

/** A date without a time is a calendar day in the device's time zone; `new Date` would read it as UTC. */
export function parseDate(isoDate: string): Date {
  return new Date(DATE_ONLY_PATTERN.test(isoDate) ? `${isoDate}T00:00:00` : isoDate);
}

function getUtcMidnight(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

export function toIsoDate(date: Date): string {
  return new Date(getUtcMidnight(date)).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Counts calendar days from today; the result is negative for a past date. */
export function countDaysUntil(isoDate: string): number {
  return (getUtcMidnight(parseDate(isoDate)) - getUtcMidnight(new Date())) / MILLISECONDS_PER_DAY;
}

export const formatDate = createDateFormatter({ month: 'short', day: 'numeric', year: 'numeric' });
export const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });
export const formatMonth = createDateFormatter({ month: 'short' });
export const formatMonthYear = createDateFormatter({ month: 'long', year: 'numeric' });
export const formatWeekday = createDateFormatter({ weekday: 'long' });
export const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

/** Omits the year when it is the current one. */
export function formatShortDate(isoDate: string): string {
  const isCurrentYear = parseDate(isoDate).getFullYear() === new Date().getFullYear();
  return isCurrentYear ? formatMonthDay(isoDate) : formatDate(isoDate);
}

/** Formats a timestamp as a time, with its date unless that is today. */
export function formatAsOf(timestamp: string): string {
  const time = formatTime(timestamp);
  return countDaysUntil(timestamp) === 0 ? time : `${formatShortDate(timestamp)}, ${time}`;
}

/** Names a day of the past week by its weekday, and any other by its date. */
export function formatRecentDay(isoDate: string): string {
  const dayCount = countDaysUntil(isoDate);
  return dayCount < 0 && dayCount > -DAYS_PER_WEEK ? formatWeekday(isoDate) : formatShortDate(isoDate);
}

export function formatRelativeDay(isoDate: string): string {
  const dayCount = countDaysUntil(isoDate);
  if (dayCount === 0) return i18n.t('days.today');
  if (dayCount === -1) return i18n.t('days.yesterday');
  if (dayCount === 1) return i18n.t('days.tomorrow');
  return formatRecentDay(isoDate);
}

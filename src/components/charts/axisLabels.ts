import { countDaysUntil, formatMonth, formatMonthDay } from '@/formatting/dates';

const MAX_LABEL_COUNT = 5;
const MIN_DAYS_FOR_MONTH_LABELS = 180;

/** Picks evenly spaced dates, because the labels are laid out at equal distances below the plot. */
export function getAxisLabels(dates: string[]): { date: string; label: string }[] {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) return [];
  const dayCount = countDaysUntil(lastDate) - countDaysUntil(firstDate);
  const formatLabel = dayCount >= MIN_DAYS_FOR_MONTH_LABELS ? formatMonth : formatMonthDay;

  // A week has up to six closes, and leaving one of them out would put the other labels under the wrong points.
  const labelCount = dates.length <= MAX_LABEL_COUNT + 1 ? dates.length : MAX_LABEL_COUNT;
  const step = (dates.length - 1) / Math.max(labelCount - 1, 1);
  return Array.from({ length: labelCount }, (_, index) => {
    const date = dates[Math.round(index * step)] ?? lastDate;
    return { date, label: formatLabel(date) };
  });
}

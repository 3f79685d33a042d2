export const DAY_CODES = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'] as const;

export type DayCode = (typeof DAY_CODES)[number];
export type ScheduleDays = DayCode | 'WEEKDAYS' | 'DAILY';

/** The parts of a recap schedule such as "MON 08:00". */
export interface Schedule {
  days: ScheduleDays;
  time: string;
}

// A date without a daylight-saving change, on which every wall-clock time exists.
const REFERENCE_DATE = '2000-01-03';

export function parseSchedule(schedule: string): Schedule {
  const [days, time = ''] = schedule.split(' ');
  return { days: days as ScheduleDays, time };
}

export function isWeekly(days: ScheduleDays): days is DayCode {
  return days !== 'WEEKDAYS' && days !== 'DAILY';
}

/** Returns a local timestamp whose wall-clock time is `time` ("08:00"). */
export function toLocalTimestamp(time: string): string {
  return `${REFERENCE_DATE}T${time}:00`;
}

export function toScheduleTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

import { i18n } from '@/i18n';
import type { AlertSummary, AlertTriggerSummary } from '@/services/api/generated';

import { formatRelativeDay, formatTime } from './dates';
import { formatCurrency, formatPercent, formatPrice } from './numbers';
import { isWeekly, parseSchedule, toLocalTimestamp } from './schedules';

export const THRESHOLD_DECIMAL_PLACES = 4;
const DEFAULT_CURRENCY = 'USD';

type AlertDefinition = Pick<AlertSummary, 'kind' | 'symbol' | 'currency' | 'threshold' | 'schedule'>;

function formatThreshold({ kind, threshold, currency }: AlertDefinition): string {
  const value = Number(threshold);
  if (kind === 'pct_move') return formatPercent(value / 100, { digits: THRESHOLD_DECIMAL_PLACES, trimZeros: true });
  return Number.isInteger(value)
    ? formatCurrency(value, currency ?? DEFAULT_CURRENCY, { whole: true })
    : formatPrice(value, currency ?? DEFAULT_CURRENCY);
}

function getRecapFrequency({ schedule }: AlertDefinition): 'weekly' | 'daily' {
  return isWeekly(parseSchedule(schedule ?? '').days) ? 'weekly' : 'daily';
}

export function formatAlertTitle(alert: AlertDefinition): string {
  if (alert.kind === 'recap') return i18n.t(`alerts:titles.${getRecapFrequency(alert)}`);
  return i18n.t(`alerts:titles.${alert.kind}`, { symbol: alert.symbol ?? '', threshold: formatThreshold(alert) });
}

function formatSchedule(schedule: string): string {
  const { days, time } = parseSchedule(schedule);
  return i18n.t('alerts:status.schedule', {
    days: i18n.t(`alerts:days.${days}`),
    time: formatTime(toLocalTimestamp(time)),
  });
}

/** Formats a recap's schedule, or the current price and, for an active alert, its distance from the threshold. */
export function formatAlertStatus(alert: AlertSummary): string {
  if (alert.schedule) return formatSchedule(alert.schedule);
  if (alert.price === null) return i18n.t('alerts:status.noPrice');

  const status =
    alert.kind === 'pct_move' && alert.day_change !== null && alert.trading_day
      ? i18n.t('alerts:status.dayChange', {
          day: formatRelativeDay(alert.trading_day),
          change: formatPercent(alert.day_change, { signed: true }),
        })
      : i18n.t('alerts:status.price', { price: formatPrice(alert.price, alert.currency ?? DEFAULT_CURRENCY) });
  if (alert.status !== 'active' || alert.distance === null) return status;
  if (alert.is_condition_met) return i18n.t('alerts:status.met', { status });
  return i18n.t('alerts:status.distance', { status, distance: formatPercent(alert.distance) });
}

export function formatTriggerTitle(trigger: AlertTriggerSummary): string {
  const change = formatPercent(trigger.change, { signed: true });
  if (trigger.kind !== 'recap') {
    const threshold = formatThreshold(trigger);
    return i18n.t(`alerts:triggers.${trigger.kind}`, { symbol: trigger.symbol ?? '', threshold, change });
  }
  if (trigger.change === null) return formatAlertTitle(trigger);
  return i18n.t(`alerts:triggers.${getRecapFrequency(trigger)}`, { change });
}

export function formatTriggerDetail({ fired_at, price, currency }: AlertTriggerSummary): string {
  const time = i18n.t('alerts:triggers.time', { day: formatRelativeDay(fired_at), time: formatTime(fired_at) });
  if (price === null) return time;
  return i18n.t('alerts:triggers.priceAndTime', { price: formatPrice(price, currency ?? DEFAULT_CURRENCY), time });
}

/** Formats the confirmation of an alert that was just saved, resumed or re-armed. */
export function formatAlertConfirmation(alert: AlertSummary): string {
  const title = formatAlertTitle(alert);
  if (alert.status === 'paused') return i18n.t('alerts:toasts.paused', { title });
  if (alert.kind === 'recap') return i18n.t('alerts:toasts.recapSaved', { schedule: formatAlertStatus(alert) });
  if (!alert.is_condition_met) return i18n.t('alerts:toasts.saved', { title });
  return i18n.t(`alerts:toasts.alreadyMet.${alert.kind}`, {
    symbol: alert.symbol ?? '',
    threshold: formatThreshold(alert),
  });
}

import { type Schema, mixed, object, string } from 'yup';

import { THRESHOLD_DECIMAL_PLACES } from '@/formatting/alerts';
import { createNumberSchema, fitsDecimalPlaces, formatNumberInput, requireNumberInput } from '@/formatting/numberInput';
import { type Schedule, parseSchedule } from '@/formatting/schedules';
import { i18n } from '@/i18n';
import type { AlertDefinitionRequest, AlertDraft, AlertSummary } from '@/services/api/generated';

import type { AlertKind } from './AlertIcon';

const MAX_THRESHOLD = 10_000_000;
const DEFAULT_SCHEDULE: Schedule = { days: 'MON', time: '08:00' };

export interface AlertFormValues extends Schedule {
  /** Null where the text left it open, so that the user chooses and no guess is saved. */
  kind: AlertKind | null;
  symbol: string;
  threshold: string;
}

export function createBlankValues(symbol = ''): AlertFormValues {
  return { kind: 'price_below', symbol, threshold: '', ...DEFAULT_SCHEDULE };
}

export function createValuesFromAlert({ kind, symbol, threshold, schedule }: AlertSummary): AlertFormValues {
  return {
    kind,
    symbol: symbol ?? '',
    threshold: formatNumberInput(threshold),
    ...(schedule ? parseSchedule(schedule) : DEFAULT_SCHEDULE),
  };
}

export function createValuesFromDraft(draft: AlertDraft): AlertFormValues {
  const schedule = `${draft.schedule_days ?? DEFAULT_SCHEDULE.days} ${draft.schedule_time ?? DEFAULT_SCHEDULE.time}`;
  return {
    kind: draft.kind,
    symbol: draft.symbol ?? '',
    threshold: formatNumberInput(draft.threshold),
    ...parseSchedule(schedule),
  };
}

function checkThreshold(value: number): string | undefined {
  if (value <= 0) return i18n.t('alerts:form.thresholdTooSmall');
  if (value > MAX_THRESHOLD) return i18n.t('alerts:form.thresholdTooLarge');
  if (fitsDecimalPlaces(value, THRESHOLD_DECIMAL_PLACES)) return undefined;
  return i18n.t('alerts:form.thresholdTooPrecise', { count: THRESHOLD_DECIMAL_PLACES });
}

function applyUnlessRecap(schema: Schema): Schema {
  return mixed().when('kind', ([kind], optionalSchema) => (kind === 'recap' ? optionalSchema : schema));
}

export const alertFormSchema = object({
  kind: string().required(i18n.t('alerts:form.kindRequired')),
  symbol: applyUnlessRecap(string().required(i18n.t('alerts:form.symbolRequired'))),
  threshold: applyUnlessRecap(createNumberSchema(checkThreshold)),
});

/** `values` must have passed `alertFormSchema`. */
export function toAlertDefinition({ kind, symbol, threshold, days, time }: AlertFormValues): AlertDefinitionRequest {
  if (kind === null) throw new Error('values.kind must be validated before conversion, got null');
  return kind === 'recap'
    ? { kind, schedule: `${days} ${time}` }
    : { kind, symbol, threshold: requireNumberInput(threshold) };
}

import type { AlertDraft, AlertOverview, AlertSummary, AlertTriggerSummary } from '@/services/api/generated';
import { TODAY } from '@test/clock';

export function buildAlert(overrides: Partial<AlertSummary> = {}): AlertSummary {
  return {
    id: 'alert-1',
    kind: 'price_below',
    status: 'active',
    symbol: 'NVDA',
    name: 'Nvidia',
    currency: 'USD',
    threshold: '170',
    schedule: null,
    price: '187.3',
    day_change: '0.007',
    trading_day: TODAY,
    distance: '0.0924',
    is_condition_met: false,
    last_fired_at: null,
    source_text: '',
    created_at: '2026-03-02T15:00:00Z',
    ...overrides,
  };
}

export function buildRecapAlert(schedule: string): AlertSummary {
  return buildAlert({ kind: 'recap', schedule, symbol: null, threshold: null, price: null, distance: null });
}

export function buildTrigger(overrides: Partial<AlertTriggerSummary> = {}): AlertTriggerSummary {
  return {
    id: 'trigger-1',
    alert_id: 'alert-1',
    kind: 'price_below',
    symbol: 'NVDA',
    currency: 'USD',
    threshold: '170',
    schedule: null,
    price: '169.85',
    change: '-0.031',
    conversation_id: null,
    fired_at: '2026-03-03T15:12:00Z',
    can_rearm: true,
    ...overrides,
  };
}

export function buildAlertOverview(alerts: AlertSummary[] = [], triggers: AlertTriggerSummary[] = []): AlertOverview {
  return { alerts, triggers, active_limit: 50 };
}

/** By default, the draft of a text that names no direction. */
export function buildAlertDraft(overrides: Partial<AlertDraft> = {}): AlertDraft {
  return {
    needs_confirmation: true,
    reason: 'missing_direction',
    kind: null,
    symbol: 'NVDA',
    threshold: '200',
    schedule: null,
    schedule_days: null,
    schedule_time: null,
    source_text: 'nvidia hits 200',
    ...overrides,
  };
}

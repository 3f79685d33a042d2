import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import { toIsoDate } from '@/formatting/dates';
import { useColors, useScheme } from '@/hooks/useColors';
import type { DateTimePickerProps } from '@/services/device/types';

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useScheme();
  const parts = { date: toIsoDate(value), time: value.toTimeString().slice(0, 5) };

  function changePart(text: string): void {
    if (text) onChange(new Date(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      min={mode === 'date' && minimumDate ? toIsoDate(minimumDate) : undefined}
      onChange={(event) => changePart(event.target.value)}
      style={{
        colorScheme,
        padding: '7px 10px',
        border: 0,
        borderRadius: 8,
        background: colors.control,
        color: colors.primary,
        font: `15px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}

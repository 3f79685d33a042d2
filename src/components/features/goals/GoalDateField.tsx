import type { ReactElement } from 'react';

import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { parseDate, toIsoDate } from '@/formatting/dates';
import { useDeviceServices } from '@/hooks/useDeviceServices';

export function GoalDateField(): ReactElement {
  const { t } = useTranslation('goals');
  const { DateTimePicker } = useDeviceServices();
  const [{ value }, , { setValue }] = useField<string>('date');
  const today = toIsoDate(new Date());

  return (
    <Section className="pt-1">
      <ListRow
        title={t('editor.date')}
        titleLines={2}
        trailing={
          <DateTimePicker
            mode="date"
            accessibilityLabel={t('editor.date')}
            value={parseDate(value)}
            // The picker would show its minimum in place of an overdue goal's date.
            minimumDate={parseDate(value < today ? value : today)}
            onChange={(date) => setValue(toIsoDate(date))}
          />
        }
      />
    </Section>
  );
}

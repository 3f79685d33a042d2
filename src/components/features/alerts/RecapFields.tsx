import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '@/components/base/FieldGroup';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { parseDate } from '@/formatting/dates';
import { DAY_CODES, type ScheduleDays, isWeekly, toLocalTimestamp, toScheduleTime } from '@/formatting/schedules';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import type { AlertFormValues } from './alertFormValues';

export function RecapFields(): ReactElement {
  const { t } = useTranslation('alerts');
  const { DateTimePicker } = useDeviceServices();
  const { values, setFieldValue } = useFormikContext<AlertFormValues>();
  const { days, time } = values;
  const setDays = (selectedDays: ScheduleDays): void => void setFieldValue('days', selectedDays);

  return (
    <>
      <FieldGroup label={t('form.frequency')}>
        <SegmentedControl<ScheduleDays>
          label={t('form.frequency')}
          options={[
            { value: isWeekly(days) ? days : 'MON', label: t('form.frequencies.weekly') },
            { value: 'WEEKDAYS', label: t('form.frequencies.WEEKDAYS') },
            { value: 'DAILY', label: t('form.frequencies.DAILY') },
          ]}
          value={days}
          onChange={setDays}
        />
      </FieldGroup>
      {isWeekly(days) && (
        <FieldGroup label={t('form.day')}>
          <SegmentedControl
            label={t('form.day')}
            options={DAY_CODES.map((dayCode) => ({ value: dayCode, label: t(`shortDays.${dayCode}`) }))}
            value={days}
            onChange={setDays}
          />
        </FieldGroup>
      )}
      <Section>
        <ListRow
          title={t('form.time')}
          icon="clock-outline"
          trailing={
            <DateTimePicker
              mode="time"
              accessibilityLabel={t('form.time')}
              value={parseDate(toLocalTimestamp(time))}
              onChange={(date) => void setFieldValue('time', toScheduleTime(date))}
            />
          }
        />
      </Section>
      <Note>{t('form.recapNote')}</Note>
    </>
  );
}

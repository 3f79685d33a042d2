import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FieldGroup } from '@/components/base/FieldGroup';
import { Note } from '@/components/base/Note';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/layout';
import { DAY_CODES } from '@/formatting/schedules';

import type { PlanFormValues } from './planFormValues';

const FREQUENCIES = ['weekly', 'monthly'] as const;
const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;

function MonthDayPicker({ value, onChange }: { value: number; onChange: (day: number) => void }): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <View role="radiogroup" aria-label={t('plan.monthDay')} className="flex-row flex-wrap rounded-card bg-card p-1">
      {MONTH_DAYS.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-label={t('plan.dayLabel', { day })}
          aria-checked={day === value}
          className="h-11 w-[14.28%] items-center justify-center"
          onPress={() => onChange(day)}
        >
          <View
            className={twMerge(
              'h-9 w-9 items-center justify-center rounded-full',
              day === value ? 'bg-button' : 'bg-card',
            )}
          >
            <Text
              variant={day === value ? 'label' : 'body'}
              tone={day === value ? 'onButton' : 'primary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {day}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function ScheduleFields(): ReactElement {
  const { t } = useTranslation(['ideas', 'alerts']);
  const { values, setFieldValue } = useFormikContext<PlanFormValues>();

  return (
    <>
      <FieldGroup label={t('plan.frequency')}>
        <SegmentedControl
          label={t('plan.frequency')}
          options={FREQUENCIES.map((frequency) => ({ value: frequency, label: t(`plan.frequencies.${frequency}`) }))}
          value={values.frequency}
          onChange={(frequency) => void setFieldValue('frequency', frequency)}
        />
      </FieldGroup>
      {values.frequency === 'weekly' ? (
        <FieldGroup label={t('plan.weekday')}>
          <SegmentedControl
            label={t('plan.weekday')}
            options={DAY_CODES.map((dayCode, index) => ({ value: index + 1, label: t(`alerts:shortDays.${dayCode}`) }))}
            value={values.weekday}
            onChange={(weekday) => void setFieldValue('weekday', weekday)}
          />
        </FieldGroup>
      ) : (
        <FieldGroup label={t('plan.monthDay')}>
          <MonthDayPicker value={values.monthDay} onChange={(day) => void setFieldValue('monthDay', day)} />
          {values.monthDay > SHORTEST_MONTH_LENGTH && <Note>{t('plan.shortMonths')}</Note>}
        </FieldGroup>
      )}
    </>
  );
}

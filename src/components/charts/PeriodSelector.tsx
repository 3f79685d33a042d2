import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/base/SegmentedControl';

const PERIODS = ['1W', '1M', 'YTD', '1Y'] as const;

export type Period = (typeof PERIODS)[number];

export function PeriodSelector(props: { value: Period; onChange: (period: Period) => void }): ReactElement {
  const { t } = useTranslation();
  const options = PERIODS.map((period) => ({ value: period, label: t(`periods.${period}`) }));
  return <SegmentedControl label={t('periods.label')} options={options} {...props} />;
}

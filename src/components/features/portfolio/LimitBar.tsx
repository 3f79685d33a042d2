import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/base/ProgressBar';
import { formatPercent } from '@/formatting/numbers';

import { formatWholePercent } from './labels';

/** A weight on a scale of 0 to 100%, with its limit marked. */
export function LimitBar({ name, weight, limit }: { name: string; weight: string; limit: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <ProgressBar
      label={t('concentration.barLabel', { name, weight: formatPercent(weight), limit: formatWholePercent(limit) })}
      value={Number(weight)}
      marker={Number(limit)}
      tint={Number(weight) > Number(limit) ? 'amber' : 'indigo'}
    />
  );
}

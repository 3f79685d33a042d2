import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/base/ProgressBar';

import { formatWholePercent } from './labels';

/** A weight on a scale of 0 to 100%, with its limit marked. The enclosing row names it and gives its figure. */
export function LimitBar({ weight, limit }: { weight: string; limit: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <ProgressBar
      label={t('concentration.barLabel', { limit: formatWholePercent(limit) })}
      value={Number(weight)}
      marker={Number(limit)}
      tint={Number(weight) > Number(limit) ? 'amber' : 'indigo'}
    />
  );
}

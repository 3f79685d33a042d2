import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';

interface RateNoteProps {
  /** Any response whose amounts may have been converted. */
  amounts: { currency: string; fx_rate_date: string | null };
  className?: string;
}

export function RateNote({ amounts, className }: RateNoteProps): ReactElement | null {
  const { t } = useTranslation('portfolio');
  if (amounts.fx_rate_date === null) return null;
  return (
    <Text variant="caption" className={className}>
      {t('summary.rate', { currency: amounts.currency, date: formatDate(amounts.fx_rate_date) })}
    </Text>
  );
}

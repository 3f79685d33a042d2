import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { Chip } from '@/components/base/Chip';
import { Text } from '@/components/base/Text';
import { AnalystRange } from '@/components/charts/AnalystRange';
import { TermLink } from '@/components/global/TermLink';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { formatPercent } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { InstrumentDetail } from '@/services/api/generated';

function getUpsideText(upside: string | null): string | undefined {
  if (upside === null) return undefined;
  const key = Number(upside) < 0 ? 'research:analysts.meanBelow' : 'research:analysts.meanAbove';
  return i18n.t(key, { difference: formatPercent(Math.abs(Number(upside))) });
}

/** Renders nothing without targets. The server omits those that lack a source or a date. */
export function AnalystCard({ instrument }: { instrument: InstrumentDetail }): ReactElement | null {
  const { t } = useTranslation('research');
  if (!instrument.analyst_view) return null;
  const { target_low, target_mean, target_high, rating, analyst_count, source, as_of_date } = instrument.analyst_view;
  if (!target_low && !target_mean && !target_high) return null;
  const ratingText = rating?.replaceAll('_', ' ').toLowerCase();
  return (
    <Card
      title={t('analysts.title')}
      subtitle={getUpsideText(instrument.analyst_upside)}
      accessory={ratingText ? <Chip tone="neutral" label={t('analysts.rating', { rating: ratingText })} /> : null}
    >
      <AnalystRange
        low={target_low}
        mean={target_mean}
        high={target_high}
        price={instrument.quote?.price}
        currency={instrument.profile.currency}
      />
      <Text variant="caption">
        {joinDetails(
          t('analysts.source', { source, date: formatDate(as_of_date) }),
          analyst_count ? t('analysts.analystCount', { count: analyst_count }) : null,
        )}
      </Text>
      <TermLink label={t('analysts.term')} explanation={t('analysts.explanation')} />
    </Card>
  );
}

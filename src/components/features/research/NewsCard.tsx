import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { RowGroup } from '@/components/base/RowGroup';
import { formatShortDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { useResearchNotesQuery } from '@/hooks/research/instruments';
import type { InstrumentDetail } from '@/services/api/generated';

import { SourceRow } from './SourceRow';

/** Lists the headlines that "What to watch" does not already show. */
export function NewsCard({ instrument }: { instrument: InstrumentDetail }): ReactElement | null {
  const { t } = useTranslation('research');
  const watchPoints = useResearchNotesQuery(instrument.profile.symbol).data?.watch_points ?? [];
  const news = instrument.news.filter(({ title }) => !watchPoints.some((point) => point.title === title));
  if (news.length === 0) return null;
  return (
    <Card title={t('news.title')}>
      <RowGroup>
        {news.map(({ title, publisher, date, url }, index) => (
          <SourceRow key={index} title={title} detail={joinDetails(publisher, formatShortDate(date))} url={url} />
        ))}
      </RowGroup>
    </Card>
  );
}

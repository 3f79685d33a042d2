import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { RowGroup } from '@/components/base/RowGroup';
import { joinDetails } from '@/components/features/portfolio/labels';
import { formatShortDate } from '@/formatting/dates';
import type { NewsItem } from '@/services/api/generated';

import { SourceRow } from './SourceRow';

export function NewsCard({ news }: { news: NewsItem[] }): ReactElement | null {
  const { t } = useTranslation('research');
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

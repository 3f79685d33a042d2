import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { Icon, type IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { RowGroup } from '@/components/base/RowGroup';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { QueryState } from '@/components/global/QueryState';
import type { Tint } from '@/constants/colors';
import { formatShortDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { useResearchNotesQuery } from '@/hooks/research/instruments';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { WatchPoint } from '@/services/api/generated';

import { SourceRow } from './SourceRow';

const TILES: Record<WatchPoint['kind'], { icon: IconName; tint: Tint }> = {
  earnings: { icon: 'calendar', tint: 'amber' },
  ownership: { icon: 'layers', tint: 'teal' },
  dividend: { icon: 'cash-multiple', tint: 'teal' },
  news: { icon: 'newspaper-variant', tint: 'indigo' },
  analyst: { icon: 'target', tint: 'indigo' },
  volatility: { icon: 'pulse', tint: 'pink' },
  drawdown: { icon: 'trending-down', tint: 'pink' },
  concentration: { icon: 'chart-pie', tint: 'amber' },
};

function WatchPoints({ points }: { points: WatchPoint[] }): ReactElement {
  const { t } = useTranslation('research');
  if (points.length === 0) return <Text variant="secondary">{t('watch.nothing')}</Text>;
  return (
    <>
      <RowGroup>
        {points.map(({ kind, title, detail, source }, index) => (
          <SourceRow
            key={index}
            leading={<IconTile {...TILES[kind]} className="self-start" />}
            title={title}
            detail={detail}
            citation={source ? joinDetails(source.publisher, formatShortDate(source.date)) : undefined}
            url={source?.url}
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('watch.disclaimer')}</Text>
    </>
  );
}

export function WatchCard({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('research');
  const query = useResearchNotesQuery(symbol);
  const hasLargeText = useHasLargeText();
  return (
    <Card title={t('watch.title')} accessory={!hasLargeText && <Icon name="creation" size={20} />}>
      <QueryState query={query} skeleton={<SkeletonRows count={3} className="p-0" />}>
        {({ watch_points }) => <WatchPoints points={watch_points} />}
      </QueryState>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ConcentrationDetail } from '@/services/api/generated';

import { LimitBar } from './LimitBar';
import { formatWeight, formatWholePercent } from './labels';

const POSITION_COUNT = 5;

export function PositionsCard(props: { detail: ConcentrationDetail; accountId?: string }): ReactElement {
  const { detail, accountId } = props;
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const limit = detail.concentration.position_limit;
  return (
    <Card
      title={t('concentration.positions')}
      subtitle={t('concentration.positionsSubtitle', { limit: formatWholePercent(limit) })}
    >
      <RowGroup>
        {detail.positions.slice(0, POSITION_COUNT).map(({ symbol, name, weight }) => (
          <ListRow
            key={symbol}
            leading={<SymbolTile symbol={symbol} />}
            title={name}
            trailing={
              <Text
                variant="label"
                tone={Number(weight) > Number(limit) ? 'warning' : 'primary'}
                tabular
                className="min-w-[54px] text-right"
              >
                {formatWeight(weight)}
              </Text>
            }
            onPress={() => navigation.push('HoldingDetail', { symbol, accountId })}
          >
            <LimitBar weight={weight} limit={limit} />
          </ListRow>
        ))}
      </RowGroup>
    </Card>
  );
}

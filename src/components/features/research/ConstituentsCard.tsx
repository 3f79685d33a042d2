import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { formatDate } from '@/formatting/dates';
import { formatPercent } from '@/formatting/numbers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { InstrumentDetail } from '@/services/api/generated';

export function ConstituentsCard({ instrument }: { instrument: InstrumentDetail }): ReactElement | null {
  const { t } = useTranslation('research');
  const navigation = useAppNavigation();
  const { constituents } = instrument;
  if (!constituents) return null;
  return (
    <Card
      title={t('constituents.title')}
      subtitle={t('constituents.asOf', { date: formatDate(constituents.as_of_date) })}
    >
      <RowGroup>
        {constituents.items.map(({ symbol, name, weight }) => (
          <ListRow
            key={symbol}
            leading={<SymbolTile symbol={symbol} />}
            title={name ?? symbol}
            value={formatPercent(weight)}
            hasChevron
            onPress={() => navigation.push('Research', { symbol })}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

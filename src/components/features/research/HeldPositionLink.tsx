import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { formatShareCount } from '@/formatting/numbers';
import { usePortfolioQuery } from '@/hooks/portfolio/portfolio';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Leads to Holding Detail, and renders nothing unless `symbol` is held directly. */
export function HeldPositionLink({ symbol }: { symbol: string }): ReactElement | null {
  const { t } = useTranslation('research');
  const navigation = useAppNavigation();
  const position = usePortfolioQuery().data?.holdings.find((holding) => holding.symbol === symbol);
  if (!position) return null;
  return (
    <Section>
      <ListRow
        leading={<IconTile icon="briefcase" />}
        title={t('position.title', { shares: formatShareCount(position.quantity) })}
        subtitle={t('position.subtitle')}
        hasChevron
        onPress={() => navigation.push('HoldingDetail', { symbol })}
      />
    </Section>
  );
}

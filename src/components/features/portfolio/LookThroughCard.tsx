import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';
import type { CompanyExposure, LookThrough } from '@/services/api/generated';

import { formatWeight } from './labels';

const COMPANY_COUNT = 6;

function CompanyRow({ company }: { company: CompanyExposure }): ReactElement {
  const { t } = useTranslation('portfolio');
  const funds = company.funds
    .map(({ symbol, weight }) => t('concentration.throughFund', { symbol, weight: formatWeight(weight) }))
    .join(', ');
  const isHeldDirectly = Number(company.direct_value) !== 0;
  return (
    <ListRow
      accessible
      leading={<SymbolTile symbol={company.symbol} />}
      title={company.name}
      subtitle={
        isHeldDirectly
          ? t('concentration.directAndFunds', { weight: formatWeight(company.direct_weight), funds })
          : funds
      }
      trailing={
        <Text variant="label" tabular>
          {formatWeight(company.weight)}
        </Text>
      }
    />
  );
}

/** Renders nothing for a portfolio without a fund whose constituents are known. */
export function LookThroughCard({ lookThrough }: { lookThrough: LookThrough }): ReactElement | null {
  const { t } = useTranslation('portfolio');
  const { as_of, uncovered_weight } = lookThrough;
  const companies = lookThrough.companies.filter(({ funds }) => funds.length > 0).slice(0, COMPANY_COUNT);
  if (as_of === null || companies.length === 0) return null;
  const noteKey = Number(uncovered_weight) > 0 ? 'concentration.lookThroughNote' : 'concentration.lookThroughDate';
  return (
    <Card title={t('concentration.lookThrough')} subtitle={t('concentration.lookThroughSubtitle')}>
      <RowGroup>
        {companies.map((company) => (
          <CompanyRow key={company.symbol} company={company} />
        ))}
      </RowGroup>
      <Text variant="caption">{t(noteKey, { date: formatDate(as_of), weight: formatWeight(uncovered_weight) })}</Text>
    </Card>
  );
}

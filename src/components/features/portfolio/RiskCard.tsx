import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { RowGroup } from '@/components/base/RowGroup';
import { Text } from '@/components/base/Text';
import { formatDate } from '@/formatting/dates';
import { formatCurrency, formatNumber, formatPercent, toNumber } from '@/formatting/numbers';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { PortfolioRisk, RiskStatistics } from '@/services/api/generated';

import { AskChip } from './AskButtons';
import { Term, type TermName } from './Term';
import { formatWeight, formatWholePercent } from './labels';

const MEASURES: { term: TermName; formatFigure: (statistics: RiskStatistics) => string }[] = [
  { term: 'volatility', formatFigure: ({ volatility }) => formatPercent(volatility) },
  { term: 'beta', formatFigure: ({ beta }) => formatNumber(beta, 2) },
  { term: 'drawdown', formatFigure: ({ max_drawdown }) => formatPercent(max_drawdown) },
];

interface RiskCardProps {
  risk: PortfolioRisk;
  currency: string;
  accountId: string | undefined;
}

function RiskTable({ risk }: { risk: PortfolioRisk }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const hasLargeText = useHasLargeText();
  const columnClass = hasLargeText ? 'w-1/2 text-right' : 'w-1/4 text-right';
  return (
    <RowGroup>
      <View aria-hidden className="flex-row justify-end py-2">
        <Text variant="caption" className={columnClass}>
          {t('risk.you')}
        </Text>
        <Text variant="caption" className={columnClass}>
          {t('common:benchmark')}
        </Text>
      </View>
      {MEASURES.map(({ term, formatFigure }) => {
        const figure = formatFigure(risk.statistics);
        const benchmarkFigure = formatFigure(risk.benchmark_statistics);
        return (
          <View key={term} className="flex-row flex-wrap items-center py-3">
            <View className={hasLargeText ? 'w-full' : 'flex-1'}>
              <Term name={term} />
            </View>
            <Text variant="label" tabular aria-label={t('risk.yourFigure', { figure })} className={columnClass}>
              {figure}
            </Text>
            <Text
              tone="secondary"
              tabular
              aria-label={t('risk.benchmarkFigure', { benchmarkFigure })}
              className={columnClass}
            >
              {benchmarkFigure}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
}

export function RiskCard({ risk, currency, accountId }: RiskCardProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const loss = toNumber(risk.market_fall_loss);
  if (loss === null) return <Card title={t('risk.title')} subtitle={t('risk.tooShort')} />;

  const amount = formatCurrency(Math.abs(loss), currency, { whole: true });
  return (
    <Card
      title={t('risk.title')}
      subtitle={t('risk.subtitle', { date: formatDate(risk.start_date) })}
      accessory={<AskChip question={t('questions.risk')} accountId={accountId} />}
    >
      <View accessible className="gap-0.5 rounded-control bg-control p-3">
        <Text variant="secondary">{t('risk.marketFall', { fall: formatWholePercent(risk.market_fall) })}</Text>
        <Text variant="figure">{t(loss < 0 ? 'risk.marketFallGain' : 'risk.marketFallLoss', { amount })}</Text>
      </View>
      <RiskTable risk={risk} />
      {Number(risk.unmeasured_weight) > 0 && (
        <Text variant="caption">{t('risk.unmeasured', { weight: formatWeight(risk.unmeasured_weight) })}</Text>
      )}
    </Card>
  );
}

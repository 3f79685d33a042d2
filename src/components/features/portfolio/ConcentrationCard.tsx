import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@/components/base/Note';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Concentration } from '@/services/api/generated';

import { AllocationDonut } from './AllocationDonut';
import { AskChip } from './AskButtons';
import { LimitBar } from './LimitBar';
import { SummaryCard } from './SummaryCard';
import { buildColoredSlices } from './allocation';
import { formatWeightAgainstLimit, formatWholePercent, getWarningText } from './labels';

interface TopWeightProps {
  label: string;
  name: string | null | undefined;
  weight: string | undefined;
  limit: string;
}

function TopWeight({ label, name, weight, limit }: TopWeightProps): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <View accessible className="gap-0.5">
      <Text variant="caption">{label}</Text>
      <View className="flex-row justify-between gap-2">
        <Text variant="secondary" tone="primary" numberOfLines={1} className="shrink font-semibold">
          {name ?? t('concentration.none')}
        </Text>
        {weight !== undefined && (
          <Text variant="secondary" tone="primary" className="font-semibold">
            {formatWeightAgainstLimit(weight, limit)}
          </Text>
        )}
      </View>
      <LimitBar weight={weight ?? '0'} limit={limit} />
    </View>
  );
}

interface ConcentrationProps {
  concentration: Concentration;
  accountId: string | undefined;
}

export function ConcentrationVerdict({ concentration, accountId }: ConcentrationProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { warnings, position_limit, sector_limit } = concentration;
  if (warnings.length > 0) {
    const sentences = warnings.map((warning) => getWarningText(warning, accountId));
    return <Banner tone="warning" message={sentences.join('\n')} />;
  }
  return (
    <Note icon="check-circle" className="px-0">
      {t('concentration.withinLimits', {
        positionLimit: formatWholePercent(position_limit),
        sectorLimit: formatWholePercent(sector_limit),
      })}
    </Note>
  );
}

export function ConcentrationCard({ concentration, accountId }: ConcentrationProps): ReactElement {
  const { top_position, top_sector, position_limit, sector_limit, slices } = concentration;
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { chartSeries } = useColors();
  return (
    <SummaryCard
      title={t('concentration.title')}
      accessory={<AskChip question={t('questions.concentration')} accountId={accountId} />}
      onPress={() => navigation.navigate('ConcentrationDetail', { accountId })}
    >
      <View className={hasLargeText ? 'items-center gap-3' : 'flex-row items-center gap-5'}>
        <AllocationDonut slices={buildColoredSlices(slices, 'direct', chartSeries)} />
        <View className={hasLargeText ? 'gap-2 self-stretch' : 'flex-1 gap-2'}>
          <TopWeight
            label={t('concentration.topPosition')}
            name={top_position?.symbol}
            weight={top_position?.weight}
            limit={position_limit}
          />
          <TopWeight
            label={t('concentration.topSector')}
            name={top_sector?.sector}
            weight={top_sector?.weight}
            limit={sector_limit}
          />
        </View>
      </View>
      <ConcentrationVerdict concentration={concentration} accountId={accountId} />
    </SummaryCard>
  );
}

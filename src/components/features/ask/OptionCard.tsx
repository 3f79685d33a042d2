import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { Divider } from '@/components/base/Divider';
import { type IconName, InlineIcon } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { StatGrid } from '@/components/base/StatGrid';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { formatCurrency, formatPercent, formatShares } from '@/formatting/numbers';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { AnswerOption } from '@/services/api/generated';

import { ActionButtons } from './ActionButtons';

const ICON_BY_ACTION: Record<AnswerOption['action'], IconName> = {
  keep: 'pause',
  trim: 'content-cut',
  add: 'plus',
  exit: 'logout',
};

function TradeFigures({ option }: { option: AnswerOption }): ReactElement {
  const { t } = useTranslation('ask');
  const formatChange = (amount: string): string =>
    formatCurrency(amount, option.currency, { signed: true, whole: true });
  const stats = [
    { label: t('option.shares'), value: formatShares(option.quantity) },
    { label: t('option.cash'), value: formatChange(option.cash_change) },
    { label: t('option.weightAfter'), value: formatPercent(option.weight_after) },
  ];
  const realizedGain = option.realized_gain === null ? t('option.unknownGain') : formatChange(option.realized_gain);
  return (
    <StatGrid
      stats={option.action === 'add' ? stats : [...stats, { label: t('option.realizedGain'), value: realizedGain }]}
    />
  );
}

function Argument({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible className="gap-0.5">
      <Text variant="overline">{label}</Text>
      <Text className="text-[14px] leading-[20px]">{text}</Text>
    </View>
  );
}

export function OptionCard({ option }: { option: AnswerOption }): ReactElement {
  const { t } = useTranslation('ask');
  const hasLargeText = useHasLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="rounded-card bg-card">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} className="flex-row gap-3 p-3.5">
        {!hasLargeText && <IconTile icon={ICON_BY_ACTION[option.action]} />}
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1">
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
              <Text variant="label">{option.title}</Text>
              <Chip tone="neutral" label={option.badge} />
            </View>
            <InlineIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="secondary" />
          </View>
          <Text variant="secondary">{option.summary}</Text>
        </View>
      </Touchable>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          <Divider />
          {option.action !== 'keep' && <TradeFigures option={option} />}
          <Argument label={t('option.argumentFor')} text={option.argument_for} />
          <Argument label={t('option.argumentAgainst')} text={option.argument_against} />
          {option.tax_note !== null && <Text variant="secondary">{option.tax_note}</Text>}
          <ActionButtons actions={option.order_actions} />
        </View>
      )}
    </View>
  );
}

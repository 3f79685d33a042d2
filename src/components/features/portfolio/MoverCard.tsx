import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { Divider } from '@/components/base/Divider';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { SourceRow } from '@/components/features/research/SourceRow';
import { formatShortDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { formatNumber } from '@/formatting/numbers';
import type { MoveExplanation, Mover } from '@/services/api/generated';

import { formatShortTermReturn } from './labels';

interface MoverCardProps {
  mover: Mover;
  explanation: MoveExplanation;
  currency: string;
  onPress: () => void;
}

function MoveParts({ explanation, currency }: Pick<MoverCardProps, 'explanation' | 'currency'>): ReactElement {
  const { t } = useTranslation('portfolio');
  if (explanation.beta === null) return <Text variant="secondary">{t('movers.noSplit')}</Text>;
  const parts = [
    { label: t('movers.marketPart'), amount: explanation.market_amount },
    { label: t('movers.ownPart'), amount: explanation.own_amount },
  ];
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {parts.map(({ label, amount }) => (
          <View key={label} accessible className="min-w-[45%] grow gap-0.5 rounded-control bg-control px-3 py-2.5">
            <Text variant="caption">{label}</Text>
            <ChangeText amount={amount} currency={currency} />
          </View>
        ))}
      </View>
      <Text variant="secondary">{t('movers.betaNote', { beta: formatNumber(explanation.beta, 1) })}</Text>
    </>
  );
}

function MoveEvents({ events }: Pick<MoveExplanation, 'events'>): ReactElement {
  const { t } = useTranslation('portfolio');
  if (events.length === 0) {
    return (
      <Note icon="newspaper-variant-outline" className="px-0">
        {t('movers.noNews')}
      </Note>
    );
  }
  return (
    <View className="-my-2.5">
      {events.map(({ kind, date, title, publisher, url }, index) => (
        <SourceRow
          key={index}
          title={kind === 'news' ? (title ?? '') : t(`movers.events.${kind}`)}
          detail={joinDetails(publisher, formatShortDate(date))}
          url={url}
        />
      ))}
    </View>
  );
}

/** One holding's move, split into the market's part and its own, with what was reported that day. */
export function MoverCard({ mover, explanation, currency, onPress }: MoverCardProps): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <Card>
      <ListRow
        className="min-h-[44px] py-0"
        leading={<SymbolTile symbol={mover.symbol} />}
        title={mover.name}
        titleLines={2}
        subtitle={t('movers.priceMove', { change: formatShortTermReturn(mover.day_return) })}
        trailing={<ChangeText amount={mover.amount} currency={currency} variant="figure" />}
        onPress={onPress}
      />
      <MoveParts explanation={explanation} currency={currency} />
      {mover.is_traded_today && <Text variant="secondary">{t('movers.traded')}</Text>}
      <Divider />
      <MoveEvents events={explanation.events} />
    </Card>
  );
}

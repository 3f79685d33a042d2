import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Note } from '@/components/base/Note';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { DescribeThemeCard } from '@/components/features/ideas/DescribeThemeCard';
import { MatchNotices } from '@/components/features/ideas/MatchNotices';
import { CreateBasketButton, ThemeChartCard, ThemeHoldingsCard } from '@/components/features/ideas/ThemeParts';
import type { BasketDraft } from '@/components/features/ideas/basketFormValues';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useThemeMatchQuery } from '@/hooks/ideas/themes';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ThemeMatch } from '@/services/api/generated';

function MatchResult({ match, draft }: { match: ThemeMatch; draft: BasketDraft }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const { items } = match;

  return (
    <>
      <MatchNotices match={match} />
      {!match.has_enough_matches && (
        <EmptyState
          icon="text-search"
          className="py-6"
          title={t('theme.tooFew.title')}
          message={t('theme.tooFew.message')}
          action={{ label: t('theme.tooFew.action'), onPress: () => navigation.navigate('BasketEditor', { draft }) }}
        />
      )}
      {items.length > 0 && <ThemeHoldingsCard items={items} hint={t('theme.matchHint')} />}
      {match.has_enough_matches && (
        <>
          <ThemeChartCard items={items} />
          <Note>{`${t('theme.matchNote')} ${t('theme.disclaimer')}`}</Note>
        </>
      )}
    </>
  );
}

export function ThemeMatchScreen({ navigation, route }: ScreenProps<'ThemeMatch'>): ReactElement {
  const { t } = useTranslation('ideas');
  const { text } = route.params;
  const query = useThemeMatchQuery(text);
  const toDraft = ({ name, items }: ThemeMatch): BasketDraft => ({ name, theme: text, items });

  return (
    <Screen
      title={t('theme.ownTitle')}
      footer={
        query.data?.has_enough_matches && (
          <CreateBasketButton draft={toDraft(query.data)} isWeakMatch={query.data.partial_matches.length > 0} />
        )
      }
    >
      <OfflineBanner message={t('tab.offline')} />
      <DescribeThemeCard
        key={text}
        initialText={text}
        onSubmit={(newText) => navigation.setParams({ text: newText })}
      />
      <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
        {(match) => <MatchResult match={match} draft={toDraft(match)} />}
      </QueryState>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/global/Banner';
import type { ThemeMatch } from '@/services/api/generated';

/** Says where a match differs from the description: first what fell short, then how the text was read. */
export function MatchNotices({ match }: { match: ThemeMatch }): ReactElement {
  const { t } = useTranslation('ideas');
  const { exclusions, corrections, partial_matches: partialMatches, unmatched_terms: unmatchedTerms } = match;
  const warnings: string[] = [
    ...partialMatches.map(({ topic, matched_words: words }) =>
      t('theme.partialMatch', { topic, words: words.join(' ') }),
    ),
    ...unmatchedTerms.map((topic) => t('theme.unmatchedTopic', { topic })),
  ];
  const notes: string[] = corrections.map(({ typed_word: typed, corrected_word: corrected }) =>
    t('theme.correction', { typed, corrected }),
  );
  if (exclusions.length > 0) notes.push(t('theme.exclusions', { names: exclusions.join(', ') }));

  return (
    <>
      {warnings.length > 0 && (
        <Banner
          tone="warning"
          title={partialMatches.length > 0 ? t('theme.weakMatch') : undefined}
          message={warnings.join('\n')}
        />
      )}
      {notes.length > 0 && <Banner message={notes.join('\n')} />}
    </>
  );
}

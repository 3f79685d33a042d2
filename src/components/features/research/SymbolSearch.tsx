import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { SearchField } from '@/components/base/SearchField';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { SymbolTile } from '@/components/base/SymbolTile';
import { QueryState } from '@/components/global/QueryState';
import { MAX_SEARCH_LENGTH, useInstrumentSearchQuery } from '@/hooks/research/instruments';

// As many as fit above the keyboard.
const RESULT_COUNT = 4;

interface SymbolSearchProps {
  isSearching: boolean;
  onSearchingChange?: (isSearching: boolean) => void;
  onSelect: (symbol: string, name: string) => void;
}

export function SymbolSearch({ isSearching, onSearchingChange, onSelect }: SymbolSearchProps): ReactElement {
  const { t } = useTranslation('research');
  const [text, setText] = useState('');
  const searchQuery = useInstrumentSearchQuery(text);

  const changeText = (newText: string): void => {
    setText(newText);
    // The clear button can be pressed after the keyboard has closed, when no blur event follows.
    if (newText === '' && !Keyboard.isVisible()) onSearchingChange?.(false);
    if (newText !== '') onSearchingChange?.(true);
  };

  return (
    <>
      <SearchField
        value={text}
        onChangeText={changeText}
        placeholder={t('picker.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={isSearching}
        onFocus={() => onSearchingChange?.(true)}
        onBlur={() => onSearchingChange?.(text.trim() !== '')}
      />
      {text.trim() !== '' && (
        <QueryState query={searchQuery} skeleton={<SkeletonRows count={2} />}>
          {({ results }) =>
            results.length === 0 ? (
              <Note>{t('picker.noMatches', { query: text.trim() })}</Note>
            ) : (
              <Section>
                {results.slice(0, RESULT_COUNT).map(({ symbol, short_name, name }) => (
                  <ListRow
                    key={symbol}
                    title={short_name}
                    subtitle={name}
                    leading={<SymbolTile symbol={symbol} />}
                    onPress={() => onSelect(symbol, short_name)}
                  />
                ))}
              </Section>
            )
          }
        </QueryState>
      )}
    </>
  );
}

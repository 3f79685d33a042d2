import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base/Note';
import { SymbolSearch } from '@/components/features/research/SymbolSearch';
import { Screen } from '@/components/global/Screen';
import type { ScreenProps } from '@/navigation/types';

export function BasketItemSearchScreen({ navigation }: ScreenProps<'BasketItemSearch'>): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <Screen variant="modal" title={t('editor.add')}>
      <SymbolSearch
        isSearching
        onSelect={(symbol, name) => navigation.popTo('BasketEditor', { addedItem: { symbol, name } }, { merge: true })}
      />
      <Note>{t('editor.addHint')}</Note>
    </Screen>
  );
}

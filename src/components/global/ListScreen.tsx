import { type ReactElement, type ReactNode, useRef } from 'react';

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { View } from 'react-native';

import { ScreenFooter } from './ScreenFooter';
import { LargeTitle, ScreenHeader } from './ScreenHeader';
import { type ScrollingScreenProps, useScreenScroll } from './useScreenScroll';

interface ListScreenProps<Item>
  extends ScrollingScreenProps, Omit<FlashListProps<Item>, 'onRefresh' | 'ListHeaderComponent'> {
  /** Content above the rows, laid out like the children of Screen. */
  header?: ReactNode;
}

/** A Screen whose rows are virtualized. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { title, variant, actions, onBack, footer, onRefresh, header, ...listProps } = props;
  const { isScrolled, scrollProps } = useScreenScroll({ variant, footer, onRefresh });
  const hasListHeader = variant === 'tab' || Boolean(header);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={title} variant={variant} actions={actions} onBack={onBack} isScrolled={isScrolled} />
      <FlashList
        ref={listRef}
        // FlashList would otherwise follow the first visible row when the rows are sorted or filtered.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className={hasListHeader ? 'gap-3 pb-3' : undefined}>
            {variant === 'tab' && <LargeTitle title={title} />}
            {header}
          </View>
        }
        {...scrollProps}
        {...listProps}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

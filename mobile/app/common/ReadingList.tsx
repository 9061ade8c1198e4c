import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {FlatList, View, type FlatListProps} from 'react-native';

import {useCommonTexts} from '../locales/common';
import type {Reading} from '../services/api/reading';
import {layout} from '../styles/layout';
import {Notice} from '../ui/Notice';
import {Spinner} from '../ui/Spinner';
import {ReadingView} from './ReadingView';
import {usePullToRefresh} from './usePullToRefresh';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  reading: Reading<unknown>;
  /** The reading's items, as the screen filters and sorts them. */
  items: readonly Item[] | undefined;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Leaves room for a floating button at the end. */
  aboveFab?: boolean;
  /** When it changes, as a search or a filter does, the list returns to its top. */
  topKey?: unknown;
}

const stacked = (children: ReactNode) =>
  children ? <View style={layout.stack}>{children}</View> : null;

/** A list with its loading, empty, error and offline states, and its paging. */
export function ReadingList<Item>({
  reading,
  items,
  empty,
  header,
  footer,
  aboveFab,
  topKey,
  ...list
}: Props<Item>) {
  const t = useCommonTexts();
  const ref = useRef<FlatList<Item>>(null);
  useScrollToTop(ref);
  const refreshControl = usePullToRefresh(reading.refresh);

  useEffect(() => {
    ref.current?.scrollToOffset({offset: 0, animated: false});
  }, [topKey]);

  const paging = reading.isLoadingMore ? (
    <Spinner />
  ) : (
    reading.isCutShort && (
      <Notice
        message={t('moreFailed')}
        action={{label: t('retry'), onPress: reading.refresh}}
      />
    )
  );

  return (
    <FlatList
      ref={ref}
      data={items}
      contentContainerStyle={[layout.gutter, aboveFab && layout.aboveFab]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={() => reading.loadMore?.()}
      ListHeaderComponent={stacked(header)}
      ListEmptyComponent={stacked(
        <ReadingView reading={reading}>{() => empty}</ReadingView>,
      )}
      ListFooterComponent={stacked(
        (paging || footer) && (
          <>
            {paging}
            {footer}
          </>
        ),
      )}
      {...list}
    />
  );
}

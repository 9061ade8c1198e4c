import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ComponentProps} from 'react';
import type {ScrollView} from 'react-native';

import {Screen} from '../ui/Screen';
import {ReadingView, type ReadingViewProps} from './ReadingView';
import {usePullToRefresh} from './usePullToRefresh';

type Props<Data> = ReadingViewProps<Data> &
  Omit<ComponentProps<typeof Screen>, 'children'>;

/** A scrolling screen about one read. */
export function ReadingScreen<Data>({
  reading,
  missing,
  children,
  ...screen
}: Props<Data>) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const refreshControl = usePullToRefresh(reading.refresh);

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      refreshControl={refreshControl}
      {...screen}>
      <ReadingView reading={reading} missing={missing}>
        {children}
      </ReadingView>
    </Screen>
  );
}

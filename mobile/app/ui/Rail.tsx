import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {space} from '../styles/theme';
import {useIsDesktop} from '../styles/useIsDesktop';

/** Scrolls sideways, out to the screen's edges from within the gutter. */
export function Rail({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={useIsDesktop()}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  content: {alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg},
});

import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {space} from '../styles/theme';

/** A card's answers, side by side while they fit. The main one comes last. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={[layout.wrap, styles.row]}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: space.xs},
  cell: {flexGrow: 1, maxWidth: '100%'},
});

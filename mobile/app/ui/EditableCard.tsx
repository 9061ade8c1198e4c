import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {space} from '../styles/theme';
import {Card} from './Card';
import {Icon} from './Icon';

interface Props {
  children: ReactNode;
  /** Without it the card is only read, and shows no pencil. */
  onPress?: () => void;
}

export function EditableCard({children, onPress}: Props) {
  return (
    <Card onPress={onPress} style={layout.row}>
      <View style={styles.words}>{children}</View>
      {onPress && <Icon name="pencil-outline" size={22} tone="body" />}
    </Card>
  );
}

const styles = StyleSheet.create({words: {flex: 1, gap: space.xs}});

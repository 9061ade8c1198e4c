import {StyleSheet} from 'react-native';

import {colors, shadows, sizes, space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import type {Action} from './action';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function Fab({icon = 'plus', label, onPress, disabled}: Action) {
  const isCramped = useIsCramped();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.fab}>
      <Icon name={icon} />
      {!isCramped && (
        <Text bold style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    ...shadows.raised,
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.thumb,
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    borderRadius: sizes.thumb / 2,
    backgroundColor: colors.accent,
  },
  label: {flexShrink: 1, paddingRight: space.xs},
});

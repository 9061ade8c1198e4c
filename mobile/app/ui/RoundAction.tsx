import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {colors, radius, shadows, sizes, space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import type {Action} from './action';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Action {
  icon: IconName;
  primary?: boolean;
  shape?: 'round' | 'tile';
  accessibilityLabel?: string;
}

export function RoundAction({
  icon,
  label,
  onPress,
  primary,
  shape = 'round',
  disabled,
  accessibilityLabel,
}: Props) {
  const isCramped = useIsCramped();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.action, isCramped && styles.half]}>
      <View style={[layout.center, styles[shape], primary && styles.primary]}>
        <Icon
          name={icon}
          size={shape === 'tile' ? 26 : 22}
          tone={primary ? 'title' : 'accent'}
        />
      </View>
      <Text variant="secondary" tone="title" center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: sizes.thumb + space.sm,
    maxWidth: '100%',
    borderRadius: radius.card,
  },
  half: {minWidth: '45%'},
  round: {
    ...shadows.card,
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
  },
  tile: {
    width: sizes.thumb,
    height: sizes.thumb,
    borderRadius: radius.thumb,
    backgroundColor: colors.tint,
  },
  primary: {backgroundColor: colors.accent},
});

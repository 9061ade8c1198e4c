import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {textSize} from '../styles/textSize';
import {colors, radius, space} from '../styles/theme';
import {Text} from './Text';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const HIGHEST = 99;

export function Badge({count, style}: Props) {
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" tone="inverse" bold center>
        {count > HIGHEST ? `${HIGHEST}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: textSize(20),
    paddingHorizontal: space.xs + 1,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accentText,
  },
});

import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {layout} from '../styles/layout';
import {colors, sizes, space} from '../styles/theme';
import type {Action} from './action';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({icon, title, message, action, style}: Props) {
  return (
    <View style={[styles.empty, style]}>
      <View style={[layout.center, styles.disc]}>
        <Icon name={icon} size={40} tone="accent" />
      </View>
      <Text variant="section" center>
        {title}
      </Text>
      {message ? (
        <Text tone="body" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const DISC = 88;

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    alignSelf: 'center',
    width: DISC,
    height: DISC,
    marginBottom: space.sm,
    borderRadius: DISC / 2,
    backgroundColor: colors.tint,
  },
  action: {
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.xl,
  },
});

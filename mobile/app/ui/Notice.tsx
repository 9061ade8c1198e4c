import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {colors, radius, space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import type {Action} from './action';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TextLink} from './TextLink';

const LOOKS = {
  info: {icon: 'information-outline', ink: 'accent', ground: colors.tint},
  success: {
    icon: 'check-circle-outline',
    ink: 'success',
    ground: colors.successTint,
  },
  danger: {
    icon: 'alert-circle-outline',
    ink: 'danger',
    ground: colors.dangerTint,
  },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: Props) {
  const look = LOOKS[tone];
  const isCramped = useIsCramped();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: look.ground}, style]}>
      {!isCramped && (
        <Icon name={icon ?? look.icon} size={20} tone={look.ink} />
      )}
      <View style={styles.words}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="secondary" tone="title">
          {message}
        </Text>
        {action && (
          <View style={!isCramped && styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm + 2,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: {flex: 1, gap: 2},
  action: {marginTop: -space.sm, marginBottom: -space.md},
});

import {StyleSheet, View} from 'react-native';

import {colors, radius, shadows, sizes, space} from '../styles/theme';
import {Icon} from './Icon';
import {hideToast, type ToastContent} from './showToast';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
} as const;

export function ToastCard({message, tone = 'info', action}: ToastContent) {
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View role="alert" style={[styles.toast, !action && styles.untouchable]}>
      <Icon
        name={ICONS[tone]}
        size={22}
        color={tone === 'danger' ? colors.accent : colors.onScrim}
      />
      {/* A notification is tapped anywhere; the button is for keyboards and screen readers. */}
      <Text tone="inverse" style={styles.message} onPress={action && act}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text bold style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.raised,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    width: '92%',
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.title,
  },
  untouchable: {pointerEvents: 'none'},
  message: {flex: 1, minWidth: '50%', paddingVertical: space.md + 2},
  action: {
    justifyContent: 'center',
    minHeight: sizes.target,
    marginLeft: 'auto',
  },
  actionLabel: {color: colors.accent},
});

import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {radius, space, type Tone} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {MaybeTouchable} from './MaybeTouchable';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  status?: {text: string; tone: Tone} | null;
  thumb: ReactNode;
  onPress?: () => void;
  /** A control beside the card's own, such as a call button. */
  action?: ReactNode;
  trailingIcon?: IconName;
  /** More lines under the status; no controls. */
  children?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ThumbCard({
  title,
  subtitle,
  status,
  thumb,
  onPress,
  action,
  trailingIcon,
  children,
  footer,
  style,
}: Props) {
  const isCramped = useIsCramped();
  return (
    <Card variant="bare" style={style}>
      <View style={styles.line}>
        <MaybeTouchable
          onPress={onPress}
          style={[styles.main, isCramped && styles.stacked]}>
          {thumb}
          <View style={[styles.words, !isCramped && styles.beside]}>
            <Text variant="strong">{title}</Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            {status && (
              <Text variant="label" tone={status.tone}>
                {status.text}
              </Text>
            )}
            {children}
          </View>
          {trailingIcon && !isCramped && (
            <Icon name={trailingIcon} size={22} tone="body" />
          )}
        </MaybeTouchable>
        {action ? (
          <View style={isCramped ? styles.cornerAction : styles.action}>
            {action}
          </View>
        ) : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  words: {gap: 2},
  beside: {flex: 1},
  action: {flexDirection: 'row', marginLeft: -space.xs, marginRight: space.md},
  cornerAction: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    flexDirection: 'row',
  },
  footer: {padding: space.md, paddingTop: 0, gap: space.sm},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import {space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import {useTextScale} from '../styles/useTextScale';
import {Badge} from './Badge';
import {Icon, type IconName} from './Icon';
import {MaybeTouchable} from './MaybeTouchable';
import {RowContent, type RowWords} from './RowContent';
import {Text} from './Text';

interface Props extends RowWords {
  value?: string | null;
  badge?: number;
  onPress?: () => void;
  trailingIcon?: IconName | null;
  /** A control beside the row's own. */
  action?: ReactNode;
  disabled?: boolean;
}

/** With less room than this for the words, the action goes below them. */
const NARROWEST_WORDS = 96;

export function Row({
  value,
  badge = 0,
  onPress,
  action,
  trailingIcon = onPress && !action ? 'chevron-right' : null,
  disabled,
  ...words
}: Props) {
  const isCramped = useIsCramped();
  const flexBasis = NARROWEST_WORDS * useTextScale();
  const valueText = value ? (
    <Text variant="secondary" style={!isCramped && styles.value}>
      {value}
    </Text>
  ) : null;
  const details = (
    <>
      {valueText}
      <Badge count={badge} style={isCramped && styles.badgeBelow} />
    </>
  );

  return (
    <View style={layout.spread}>
      <MaybeTouchable
        onPress={onPress && (() => onPress())}
        disabled={disabled}
        style={[styles.main, {flexBasis}]}>
        <RowContent {...words} below={isCramped && details}>
          {!isCramped && details}
          {trailingIcon && <Icon name={trailingIcon} size={22} tone="muted" />}
        </RowContent>
      </MaybeTouchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {flexGrow: 1, flexShrink: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
  badgeBelow: {alignSelf: 'flex-start'},
  action: {maxWidth: '100%', paddingVertical: space.xs},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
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

export function Row({
  value,
  badge = 0,
  onPress,
  action,
  trailingIcon = onPress && !action ? 'chevron-right' : null,
  disabled,
  ...words
}: Props) {
  return (
    <View style={layout.row}>
      <MaybeTouchable
        onPress={onPress && (() => onPress())}
        disabled={disabled}
        style={layout.fill}>
        <RowContent {...words}>
          {value ? (
            <Text variant="secondary" style={styles.value}>
              {value}
            </Text>
          ) : null}
          <Badge count={badge} />
          {trailingIcon && <Icon name={trailingIcon} size={22} tone="muted" />}
        </RowContent>
      </MaybeTouchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '45%', textAlign: 'right'},
});

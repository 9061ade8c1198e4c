import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, sizes, space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface RowWords {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: 'danger';
}

/** What every kind of row shows, followed by its own trailing part. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  below,
  children,
}: RowWords & {below?: ReactNode; children?: ReactNode}) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.row}>
      {icon && !isCramped && <Icon name={icon} tone={tone ?? 'accent'} />}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {below}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target + space.sm,
    paddingVertical: space.sm + 2,
    borderRadius: radius.thumb,
  },
  words: {flex: 1, gap: 2},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useUiTexts} from '../locales/ui';
import {layout} from '../styles/layout';
import {colors, sizes, space} from '../styles/theme';
import {useIsCramped} from '../styles/useIsCramped';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface TopBarProps {
  title?: string;
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
  wide?: boolean;
}

const LONG_TITLE = 40;
/** Enough for a post's longest title, which is shown nowhere else. */
const MOST_LINES = 7;

export function TopBar({title, onBack, leading, actions, wide}: TopBarProps) {
  const t = useUiTexts();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const isLong = (title?.length ?? 0) > LONG_TITLE;
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View
        style={[
          wide ? layout.wideColumn : layout.column,
          styles.line,
          !onBack && styles.indented,
        ]}>
        {onBack && (
          <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />
        )}
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <View style={layout.fill}>
          {title ? (
            <Text
              variant={isCramped ? 'label' : isLong ? 'strong' : 'title'}
              heading={1}
              numberOfLines={MOST_LINES}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.bar,
    padding: space.xs,
  },
  indented: {paddingLeft: space.lg},
  leading: {marginRight: space.sm},
});

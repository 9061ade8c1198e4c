import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useUiTexts} from '../locales/ui';
import {layout} from '../styles/layout';
import {colors, radius, space} from '../styles/theme';
import {ConfirmHost} from './ConfirmHost';
import {FormScroll} from './FormScroll';
import {IconButton} from './IconButton';
import {Overlay, type OverlayProps} from './Overlay';
import {SlideUp} from './SlideUp';
import {Text} from './Text';

interface Props extends OverlayProps {
  /** Stays in view above the content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Keeps the full height, for content that a search shortens. */
  tall?: boolean;
}

export function Sheet({
  children,
  header,
  footer,
  scroll = true,
  tall,
  ...overlay
}: Props) {
  const t = useUiTexts();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      {...overlay}
      style={[styles.stage, {paddingTop: insets.top + space.xxl}]}>
      <SlideUp
        style={[
          layout.column,
          styles.sheet,
          tall && layout.fill,
          {paddingBottom: insets.bottom},
        ]}>
        <View style={[layout.row, styles.titleBar]}>
          <Text variant="section" heading={2} style={layout.fill}>
            {overlay.title}
          </Text>
          <IconButton
            icon="close"
            label={t('close')}
            onPress={overlay.onClose}
          />
        </View>
        {header ? <View style={styles.content}>{header}</View> : null}
        {scroll ? (
          <FormScroll contentContainerStyle={styles.content}>
            {children}
          </FormScroll>
        ) : (
          <View style={[styles.content, tall ? layout.fill : layout.shrink]}>
            {children}
          </View>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </SlideUp>
      <ConfirmHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  titleBar: {padding: space.sm, paddingLeft: space.lg, paddingRight: space.xs},
  content: {padding: space.lg, paddingTop: 0, gap: space.md},
});

import {useContext, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {layout} from '../styles/layout';
import {colors, space} from '../styles/theme';
import {FormScroll} from './FormScroll';
import {ScreenDefaults} from './ScreenDefaults';
import {TopBar, type TopBarProps} from './TopBar';
import {usePageTitle} from './usePageTitle';

export interface ScreenProps extends TopBarProps {
  /** Names the browser's tab when the bar shows no title. */
  pageTitle?: string;
  banner?: ReactNode;
  /** Stays in view above the content. */
  header?: ReactNode;
  children?: ReactNode;
  /** Otherwise the children fill the screen and bring their own gutter. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  footer?: ReactNode;
  fab?: ReactNode;
  ground?: 'plain' | 'backdrop';
}

export function Screen({
  pageTitle,
  banner,
  header,
  children,
  scroll,
  scrollRef,
  refreshControl,
  footer,
  fab,
  ground = 'plain',
  ...bar
}: ScreenProps) {
  const defaults = useContext(ScreenDefaults);
  const insets = useSafeAreaInsets();
  const wide = bar.wide ?? defaults.wide;
  usePageTitle(pageTitle ?? bar.title);
  const column = wide ? layout.wideColumn : layout.column;
  const clearOfEdges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: defaults.hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[layout.fill, styles[ground], clearOfEdges]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <TopBar {...bar} wide={wide} onBack={bar.onBack ?? defaults.onBack} />
        {defaults.banner}
        {banner}
        {header ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.headerRoom}
            contentContainerStyle={[column, styles.header]}>
            {header}
          </ScrollView>
        ) : null}
        <View style={layout.fill}>
          {scroll ? (
            <FormScroll
              ref={scrollRef}
              refreshControl={refreshControl}
              contentContainerStyle={[
                column,
                layout.gutter,
                fab ? layout.aboveFab : styles.end,
              ]}>
              {children}
            </FormScroll>
          ) : (
            <View style={[layout.fill, column]}>{children}</View>
          )}
          {fab ? <View style={[column, styles.fabLayer]}>{fab}</View> : null}
        </View>
        {footer ? (
          <View style={styles.footerBar}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: {backgroundColor: colors.ground},
  backdrop: {backgroundColor: colors.backdrop},
  // Large text would otherwise leave no room for the content.
  headerRoom: {flexGrow: 0, flexShrink: 0, maxHeight: '45%'},
  header: {paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm},
  end: {paddingBottom: space.xxl},
  fabLayer: {position: 'absolute', height: '100%', pointerEvents: 'box-none'},
  footerBar: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});

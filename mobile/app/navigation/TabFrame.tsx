import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {layout} from '../styles/layout';
import type {ScreenSpec} from './feature';
import {ScreenFrame} from './ScreenFrame';
import type {RouteParams} from './stack';

interface Props {
  screen: ScreenSpec;
  slug: string;
  params: RouteParams | undefined;
  routeKey: string;
}

export function TabFrame({screen, slug, params, routeKey}: Props) {
  const withSlug = useMemo(() => ({...params, slug}), [params, slug]);
  // A browser only stacks the other tabs behind, where the keyboard finds them.
  const isHidden = !useIsFocused() && Platform.OS === 'web';

  return (
    <View style={isHidden ? styles.hidden : layout.fill}>
      <ScreenFrame
        screen={screen}
        params={withSlug}
        routeKey={routeKey}
        isTab
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});

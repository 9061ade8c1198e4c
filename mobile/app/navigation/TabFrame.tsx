import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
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
  const isFocused = useIsFocused();
  // Under a link's screen, the tab waits: the network is left to what is in view.
  const [wasSeen, setWasSeen] = useState(isFocused);
  if (isFocused && !wasSeen) {
    setWasSeen(true);
  }
  // A browser only stacks the other tabs behind, where the keyboard finds them.
  const isHidden = !isFocused && Platform.OS === 'web';

  return (
    wasSeen && (
      <View style={isHidden ? styles.hidden : layout.fill}>
        <ScreenFrame
          screen={screen}
          params={withSlug}
          routeKey={routeKey}
          isTab
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});

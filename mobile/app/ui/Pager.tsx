import {useRef, useState, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useUiTexts} from '../locales/ui';
import {colors, radius, space} from '../styles/theme';
import {IconButton} from './IconButton';

interface Props {
  urls: readonly string[];
  renderPhoto: (url: string, label: string, index: number) => ReactNode;
  firstIndex?: number;
  style?: StyleProp<ViewStyle>;
}

/** Photos side by side, with dots; the arrows serve those who cannot swipe. */
export function Pager({urls, renderPhoto, firstIndex = 0, style}: Props) {
  const t = useUiTexts();
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState({width: 0, height: 0});
  const [index, setIndex] = useState(firstIndex);
  const {width} = size;
  const total = urls.length;

  const turnTo = (page: number, animated = true) =>
    scroller.current?.scrollTo({x: ((page + total) % total) * width, animated});

  return (
    <View
      style={style}
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }>
      {width > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => turnTo(index, false)}
          onScroll={({nativeEvent}) =>
            setIndex(Math.round(nativeEvent.contentOffset.x / width))
          }>
          {urls.map((url, page) => (
            <View key={url} style={size}>
              {renderPhoto(
                url,
                t('photoOf', {position: page + 1, total}),
                page,
              )}
            </View>
          ))}
        </ScrollView>
      )}
      {total > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            variant="overlay"
            label={t('previousPhoto')}
            onPress={() => turnTo(index - 1)}
          />
          <View style={styles.dots}>
            {urls.map((url, page) => (
              <View
                key={url}
                style={[styles.dot, page !== index && styles.otherDot]}
              />
            ))}
          </View>
          <IconButton
            icon="chevron-right"
            variant="overlay"
            label={t('nextPhoto')}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  dots: {
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onScrim},
  otherDot: {opacity: 0.45},
});

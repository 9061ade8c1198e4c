import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {layout} from '../styles/layout';
import {magnified, moved, WHOLE} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or tap twice to magnify, then drag. At full view, a swipe is the pager's. */
export function Zoomable({children}: {children: ReactNode}): ReactNode {
  const [frame, setFrame] = useState({width: 0, height: 0});
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(WHOLE);

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX: x, focalY: y}) => {
      zoom.set(magnified(zoom.get(), scaleChange, {x, y}, frame));
    })
    .onEnd(() => {
      scheduleOnRN(setIsZoomed, zoom.get().scale > 1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(point => {
      zoom.set(
        isZoomed ? WHOLE : magnified(WHOLE, DOUBLE_TAP_SCALE, point, frame),
      );
      scheduleOnRN(setIsZoomed, !isZoomed);
    });
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    // Starts before the pager would.
    .minDistance(2)
    .onChange(({changeX, changeY}) => {
      zoom.set(moved(zoom.get(), changeX, changeY, frame));
    });

  const placed = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    // On Android, a modal is outside any root placed around the app.
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, drag)}>
        <View
          style={styles.frame}
          onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
          <Animated.View style={[layout.fill, placed]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});

import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type ViewProps,
} from 'react-native';

const DISTANCE = 160;
const DURATION_MS = 180;

export function SlideUp({style, ...rest}: ViewProps) {
  const [offset] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    AccessibilityInfo.isReduceMotionEnabled().then(
      isStill => isStill && offset.setValue(0),
    );
    return () => slide.stop();
  }, [offset]);
  return (
    <Animated.View
      {...rest}
      style={[style, {transform: [{translateY: offset}]}]}
    />
  );
}

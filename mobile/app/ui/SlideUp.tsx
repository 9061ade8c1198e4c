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
    AccessibilityInfo.isReduceMotionEnabled().then(isStill =>
      Animated.timing(offset, {
        toValue: 0,
        duration: isStill ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [offset]);
  return (
    <Animated.View
      {...rest}
      style={[style, {transform: [{translateY: offset}]}]}
    />
  );
}

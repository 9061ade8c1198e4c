import {useCallback, useContext} from 'react';
import {AccessibilityInfo, Keyboard, Platform, type View} from 'react-native';

import {RevealContext} from '../RevealContext';

export interface Focusable {
  focus(): void;
}

/** On a phone only a text input takes the focus, so any other is scrolled to. */
export function useFocusable() {
  const reveal = useContext(RevealContext);
  return useCallback(
    (input: Focusable): Focusable =>
      Platform.OS === 'web' || 'isFocused' in input
        ? input
        : {
            focus() {
              Keyboard.dismiss();
              reveal?.(input as View);
              AccessibilityInfo.sendAccessibilityEvent(input as View, 'focus');
            },
          },
    [reveal],
  );
}

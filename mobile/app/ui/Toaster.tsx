import {useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {sizes, space} from '../styles/theme';
import {resumeToast, type ToastContent} from './showToast';
import {ToastCard} from './ToastCard';

const config: ToastConfig = {
  message: ({isVisible, props}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** Each overlay has its own, since nothing can be drawn above a phone's modal. */
export function Toaster() {
  const insets = useSafeAreaInsets();
  // A toast outlives the sheet that it appeared in.
  useEffect(() => resumeToast, []);
  return (
    // The library avoids the keyboard on iOS only, and Android resizes nothing.
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <Toast
          avoidKeyboard={false}
          config={config}
          type="message"
          position="bottom"
          swipeable={false}
          bottomOffset={insets.bottom + sizes.bar + space.xl}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({layer: {flex: 1, pointerEvents: 'box-none'}});

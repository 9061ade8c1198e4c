import {useContext, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {colors} from '../styles/theme';
import {CoveredContext} from './CoveredContext';
import {Toaster} from './Toaster';

export interface OverlayProps {
  visible: boolean;
  onClose: () => void;
  /** Once it has left the screen; not reported on Android. */
  onDismiss?: () => void;
  title: string;
  children: ReactNode;
}

/** Covers the app, keeps the focus inside, and closes on Escape, back or a tap outside. */
export function Overlay({
  visible,
  onClose,
  onDismiss,
  title,
  children,
  style,
}: OverlayProps & {style?: StyleProp<ViewStyle>}) {
  // A modal would stay above the screen that a link or a sign-in has opened.
  const isCovered = useContext(CoveredContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={visible && !isCovered}
      onRequestClose={onClose}
      onDismiss={onDismiss}>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View onAccessibilityEscape={onClose} style={[styles.stage, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      <Toaster />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  stage: {flex: 1, pointerEvents: 'box-none'},
});

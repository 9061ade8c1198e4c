import {useEffect} from 'react';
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
    <Toast
      config={config}
      type="message"
      position="bottom"
      swipeable={false}
      bottomOffset={insets.bottom + sizes.bar + space.xl}
    />
  );
}

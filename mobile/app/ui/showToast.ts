import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

import type {Action} from './action';

export interface ToastOptions {
  tone?: 'info' | 'success' | 'danger';
  action?: Action;
}

export interface ToastContent extends ToastOptions {
  message: string;
}

const READING_MS = 4500;
const ACTING_MS = 10_000;

let current: {content: ToastContent; until: number} | undefined;

export function showToast(message: string, options: ToastOptions = {}) {
  const duration = options.action ? ACTING_MS : READING_MS;
  current = {content: {message, ...options}, until: Date.now() + duration};
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  current = undefined;
  Toast.hide();
}

/** Shows the latest toast, for the time that it has left, in the topmost `Toaster`. */
export function resumeToast() {
  if (current && current.until > Date.now()) {
    Toast.show({
      type: 'message',
      props: current.content,
      visibilityTime: current.until - Date.now(),
    });
  }
}

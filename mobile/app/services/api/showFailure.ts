import {openSignIn} from '../../auth/openSignIn';
import {useCommonTexts} from '../../locales/common';
import {showToast} from '../../ui/showToast';
import {ApiError, toApiError} from './ApiError';
import {reportError} from '../crashReports/crashReports';

/** Toasts a failed call. `retry` is offered unless the server refused it. */
export function showFailure(cause: unknown, retry?: () => void): void {
  if (!(cause instanceof ApiError)) {
    reportError(cause);
  }
  const {status, message, fields} = toApiError(cause);
  if (status === 401) {
    openSignIn('SignIn');
  }
  const mayPass = status === 0 || status >= 500;
  showToast(Object.values(fields ?? {})[0] ?? message, {
    tone: 'danger',
    action:
      retry && mayPass
        ? {label: useCommonTexts.t('retry'), onPress: retry}
        : undefined,
  });
}

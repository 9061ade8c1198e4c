import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {Platform} from 'react-native';

import {useFormTexts} from '../../locales/forms';
import {useConfirm} from '../../ui/useConfirm';
import type {ApiForm} from './useApiForm';

/** Asks before typed text is lost by going back, or by closing a browser's tab. */
export function useLeaveQuestion<Values extends FieldValues>(
  form: ApiForm<Values>,
  enabled: boolean,
): void {
  const t = useFormTexts();
  const confirm = useConfirm();
  const navigation = useNavigation();
  // `isDirty` alone is also true of a field that merely has no default value.
  const {isDirty, dirtyFields} = useFormState({control: form.control});
  const hasTyped =
    enabled &&
    isDirty &&
    (form.draft.isRestored || Object.keys(dirtyFields).length > 0);

  usePreventRemove(hasTyped, async ({data}) => {
    const mayLeave =
      form.isSent() ||
      (await confirm({
        title: t('leaveTitle'),
        message: t('leaveMessage'),
        confirmLabel: t('leave'),
        cancelLabel: t('stay'),
        destructive: true,
      }));
    if (mayLeave) {
      form.draft.discard();
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (hasTyped && Platform.OS === 'web') {
      const askBrowser = (event: Event) =>
        form.isSent() || event.preventDefault();
      window.addEventListener('beforeunload', askBrowser);
      return () => window.removeEventListener('beforeunload', askBrowser);
    }
  }, [form, hasTyped]);
}

import type {ComponentProps, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {useFormTexts} from '../../locales/forms';
import {space} from '../../styles/theme';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {SubmitButton} from './SubmitButton';
import type {ApiForm} from './useApiForm';
import {useLeaveQuestion} from './useLeaveQuestion';

type Props<Values extends FieldValues> = ComponentProps<typeof Screen> & {
  form: ApiForm<Values>;
  submitLabel?: string;
  submitVariant?: ComponentProps<typeof SubmitButton>['variant'];
  askBeforeLeaving?: boolean;
  /** Goes under the submit button. */
  after?: ReactNode;
};

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  submitVariant,
  askBeforeLeaving = true,
  after,
  children,
  ...screen
}: Props<Values>) {
  const t = useFormTexts();
  useLeaveQuestion(form, askBeforeLeaving);

  function startOver() {
    form.reset(undefined, {keepDirtyValues: false, keepErrors: false});
    form.draft.discard();
  }

  return (
    <Screen scroll {...screen}>
      <View style={styles.fields}>
        {form.draft.isRestored && (
          <Notice
            message={t('draftRestored')}
            action={{label: t('startOver'), onPress: startOver}}
          />
        )}
        {children}
        <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
      </View>
      {after}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: space.md},
});

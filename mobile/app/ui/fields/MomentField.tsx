import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {space} from '../../styles/theme';
import {TextLink} from '../TextLink';
import {FieldFrame} from './FieldFrame';
import type {MomentInputProps} from './momentInput';
import {useField, type FieldProps} from './useField';

/** Binds a day or time input to a form. An optional one gets a button to empty it. */
export function MomentField<Values extends FieldValues, Output, Value>({
  control,
  name,
  disabled,
  children,
  ...frame
}: FieldProps<Values, Output> & {
  children: (input: MomentInputProps<Value>) => ReactNode;
}) {
  const t = useUiTexts();
  const {value, onChange, ref, error} = useField(control, name);
  const {label, optional} = frame;
  const clear = optional && value !== null && (
    <View style={styles.clear}>
      <TextLink
        label={t('clear')}
        disabled={disabled}
        onPress={() => onChange(null)}
      />
    </View>
  );
  return (
    <FieldFrame {...frame} error={error} aside={clear}>
      {children({
        label,
        value: value as Value | null,
        onChange,
        ref,
        disabled,
        invalid: !!error,
      })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The link keeps its touch height without moving the input when it appears.
  clear: {marginVertical: -space.lg},
});

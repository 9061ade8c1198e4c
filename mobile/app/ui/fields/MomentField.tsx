import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {layout} from '../../styles/layout';
import {IconButton} from '../IconButton';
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
  return (
    <FieldFrame {...frame} error={error}>
      <View style={layout.row}>
        <View style={layout.fill}>
          {children({
            label,
            value: value as Value | null,
            onChange,
            ref,
            disabled,
            invalid: !!error,
          })}
        </View>
        {optional && value !== null && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('clear')}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {useLanguage} from '../../locales/useLanguage';
import {TextBox, type TextOptions} from './TextBox';
import {readNumber, writeNumber, type NumberShape} from './typedNumber';
import {useField, type FieldProps} from './useField';

interface NumberOptions
  extends
    Partial<NumberShape>,
    Pick<TextOptions, 'unit' | 'placeholder' | 'onSubmit'> {
  /** Number keypads have no minus key on iOS. */
  signed?: boolean;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  decimals = 0,
  scale = 1,
  signed,
  ...rest
}: FieldProps<Values, Output> & NumberOptions) {
  const language = useLanguage();
  const {value: held, onChange, ...field} = useField(control, name);
  const value = typeof held === 'number' ? held : null;
  const [typed, setTyped] = useState('');
  const shape = {decimals, scale};
  const keypad = decimals > 0 ? 'decimal' : 'digits';
  // What was typed ("12,") stays until the form sets another number.
  const isAsTyped = Object.is(readNumber(typed, shape), value);
  return (
    <TextBox
      {...rest}
      {...field}
      kind={signed ? 'text' : keypad}
      value={isAsTyped ? typed : writeNumber(value, shape, language)}
      onChangeText={text => {
        setTyped(text);
        onChange(readNumber(text, shape));
      }}
    />
  );
}

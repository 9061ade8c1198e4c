import {useState, type Ref} from 'react';
import type {View} from 'react-native';

import {FieldFrame, type FrameProps} from './FieldFrame';
import type {Option} from './option';
import {OptionSheet} from './OptionSheet';
import {PickerBox} from './PickerBox';

export interface SelectOptions<Value> {
  options: readonly Option<Value>[];
  searchable?: boolean;
  placeholder?: string;
}

interface Props<Value> extends FrameProps, SelectOptions<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function SelectInput<Value>({
  options,
  searchable,
  placeholder,
  value,
  onChange,
  disabled,
  ref,
  ...frame
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <FieldFrame {...frame}>
      <PickerBox
        ref={ref}
        label={frame.label}
        text={chosen?.label}
        icon={chosen?.icon}
        placeholder={placeholder}
        trailingIcon="chevron-down"
        invalid={Boolean(frame.error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...{options, searchable, value, onChange}}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={frame.label}
      />
    </FieldFrame>
  );
}

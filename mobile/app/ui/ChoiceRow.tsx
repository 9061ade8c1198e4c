import type {Ref} from 'react';
import type {View} from 'react-native';

import {Icon} from './Icon';
import {RowContent, type RowWords} from './RowContent';
import {Touchable} from './Touchable';

interface Props extends RowWords {
  selected: boolean;
  onPress: () => void;
  multiple?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

const MARKS = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

export function ChoiceRow({
  selected,
  onPress,
  multiple,
  disabled,
  ref,
  ...words
}: Props) {
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      ref={ref}
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}>
      <RowContent {...words}>
        <Icon
          name={MARKS[role][selected ? 'on' : 'off']}
          tone={selected ? 'accent' : 'muted'}
        />
      </RowContent>
    </Touchable>
  );
}

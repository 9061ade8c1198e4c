import type {Ref} from 'react';
import {View} from 'react-native';

import {Chip} from '../Chip';
import {ChipRow} from '../ChipRow';
import {ChoiceRow} from '../ChoiceRow';
import {RowGroup} from '../RowGroup';
import {FieldFrame, type FrameProps} from './FieldFrame';
import type {Option} from './option';

interface Props<Value> extends FrameProps {
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  onPress: (value: Value) => void;
  multiple?: boolean;
  disabled?: boolean;
  /** Reaches the first option. */
  ref?: Ref<View>;
}

/** Every option in view: chips, or rows when they need explaining. */
export function Choices<Value>({
  options,
  chosen,
  onPress,
  multiple,
  disabled,
  ref,
  ...frame
}: Props<Value>) {
  const groupRole = multiple ? 'group' : 'radiogroup';
  const propsOf = ({value, icon}: Option<Value>, index: number) => ({
    icon,
    disabled,
    ref: index === 0 ? ref : undefined,
    selected: chosen.includes(value),
    onPress: () => onPress(value),
  });
  return (
    <FieldFrame {...frame}>
      {options.some(option => option.description) ? (
        <View role={groupRole} aria-label={frame.label}>
          <RowGroup>
            {options.map((option, index) => (
              <ChoiceRow
                key={String(option.value)}
                {...propsOf(option, index)}
                title={option.label}
                subtitle={option.description}
                multiple={multiple}
              />
            ))}
          </RowGroup>
        </View>
      ) : (
        <ChipRow wrap role={groupRole} label={frame.label}>
          {options.map((option, index) => (
            <Chip
              key={String(option.value)}
              {...propsOf(option, index)}
              label={option.label}
              role={multiple ? 'checkbox' : 'radio'}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}

import type {Instant} from '@village/contract/api';
import type {Clock} from '@village/contract/time/clock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useUiTexts} from '../../locales/ui';
import {layout} from '../../styles/layout';
import {textSize} from '../../styles/textSize';
import {useIsCramped} from '../../styles/useIsCramped';
import {DayInput} from './DayInput';
import {joinInstant, splitInstant, type InstantParts} from './instantParts';
import type {MomentInputProps} from './momentInput';
import {TimeInput} from './TimeInput';

/** A day and a time as the village's clocks show them, wherever the device is. */
export function InstantInput({
  clock,
  label,
  value,
  onChange,
  ref,
  ...state
}: MomentInputProps<Instant> & {clock: Clock}) {
  const t = useUiTexts();
  const isBeside = !useIsCramped();
  const [typed, setTyped] = useState(() => splitInstant(clock, value));
  // Half-typed parts stay until the form sets another instant.
  const parts =
    joinInstant(clock, typed) === value ? typed : splitInstant(clock, value);

  const change = (changed: Partial<InstantParts>) => {
    const next = {...parts, ...changed};
    setTyped(next);
    onChange(joinInstant(clock, next));
  };

  return (
    <View style={isBeside ? layout.wrap : layout.stack}>
      <View style={isBeside && styles.day}>
        <DayInput
          {...state}
          ref={ref}
          label={`${label}, ${t('day')}`}
          value={parts.day}
          onChange={day => change({day})}
        />
      </View>
      <View style={isBeside && styles.time}>
        <TimeInput
          {...state}
          label={`${label}, ${t('time')}`}
          value={parts.minutes}
          onChange={minutes => change({minutes})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {flexGrow: 3, flexBasis: textSize(160)},
  time: {flexGrow: 1, flexBasis: textSize(145)},
});

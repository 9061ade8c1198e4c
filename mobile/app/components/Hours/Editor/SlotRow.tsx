import {StyleSheet, View} from 'react-native';

import {useHoursTexts} from '../../../locales/hours';
import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {layout} from '../../../styles/layout';
import {useTextScale} from '../../../styles/useTextScale';
import {Chip} from '../../../ui/Chip';
import {TimeInput} from '../../../ui/fields/TimeInput';
import {IconButton} from '../../../ui/IconButton';
import {Text} from '../../../ui/Text';
import {endsNextDay, type Slot} from './dayDraft';

interface Props {
  number: number;
  slot: Slot;
  onChange: (slot: Slot) => void;
  onRemove: () => void;
}

const NARROWEST_TIME = 100;

export function SlotRow({number, slot, onChange, onRemove}: Props) {
  const t = useHoursEditorTexts();
  const hoursText = useHoursTexts();
  const flexBasis = NARROWEST_TIME * useTextScale();
  const time = (end: 'from' | 'to') => (
    <View style={[styles.time, {flexBasis}]}>
      <TimeInput
        label={t(end, {number})}
        value={slot[end]}
        onChange={minutes => onChange({...slot, [end]: minutes})}
      />
    </View>
  );
  return (
    <View>
      <View style={layout.wrap}>
        {time('from')}
        <Text aria-hidden>–</Text>
        {time('to')}
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('removeSlot', {number})}
          onPress={onRemove}
        />
      </View>
      <View style={layout.wrap}>
        <Chip
          role="checkbox"
          icon={
            slot.byAppointment ? 'checkbox-marked' : 'checkbox-blank-outline'
          }
          label={hoursText('byAppointment')}
          selected={slot.byAppointment}
          onPress={() =>
            onChange({...slot, byAppointment: !slot.byAppointment})
          }
        />
        {endsNextDay(slot) && (
          <Text variant="label" tone="accent">
            {t('nextDay')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({time: {flexGrow: 1}});

import {useState} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {useUiTexts} from '../../locales/ui';
import {useLanguage} from '../../locales/useLanguage';
import {colors} from '../../styles/theme';
import type {MomentInputProps} from './momentInput';
import {PickerBox} from './PickerBox';

interface Props extends Omit<MomentInputProps<Date>, 'value'> {
  mode: 'date' | 'time';
  text?: string;
  /** Where the picker opens. Only its calendar fields count, never its instant. */
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

const LOCALES = {fr: 'fr-FR', en: 'en-GB'};

export function PhonePicker({
  mode,
  date,
  minimumDate,
  maximumDate,
  onChange,
  ...pickerBox
}: Props) {
  const t = useUiTexts();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...pickerBox}
        trailingIcon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePickerModal
        {...{mode, date, minimumDate, maximumDate}}
        isVisible={isOpen}
        is24Hour
        isDarkModeEnabled={false}
        locale={LOCALES[language]}
        confirmTextIOS={t('confirm')}
        cancelTextIOS={t('cancel')}
        buttonTextColorIOS={colors.accentText}
        onCancel={() => setIsOpen(false)}
        onConfirm={picked => {
          setIsOpen(false);
          onChange(picked);
        }}
      />
    </>
  );
}

import {WEEKDAYS} from '@village/contract/hours/schedule';

import {capitalise, formatWeekday} from '../../../common/format';
import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {useLanguage} from '../../../locales/useLanguage';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {FieldFrame} from '../../../ui/fields/FieldFrame';

interface Props {
  from: number;
  days: number[];
  onChange: (days: number[]) => void;
}

export function CopyToDays({from, days, onChange}: Props) {
  const t = useHoursEditorTexts();
  const language = useLanguage();
  const toggle = (day: number) =>
    onChange(days.includes(day) ? days.filter(d => d !== day) : [...days, day]);
  return (
    <FieldFrame label={t('copyTo')}>
      <ChipRow wrap label={t('copyTo')}>
        {WEEKDAYS.filter(day => day !== from).map(day => (
          <Chip
            key={day}
            role="checkbox"
            label={capitalise(formatWeekday(day, 'long', language))}
            selected={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

import type {DateRange} from '@village/contract/hours/schedule';
import {useState} from 'react';

import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {Button} from '../../../ui/Button';
import {Sheet} from '../../../ui/Sheet';
import {Text} from '../../../ui/Text';
import {MonthDayInput} from './MonthDayInput';

interface Props {
  dates: DateRange;
  onApply: (dates: DateRange) => void;
  onClose: () => void;
}

export function SeasonSheet({dates, onApply, onClose}: Props) {
  const t = useHoursEditorTexts();
  const [from, setFrom] = useState(dates[0]);
  const [to, setTo] = useState(dates[1]);
  const apply = () => {
    onApply([from, to]);
    onClose();
  };
  return (
    <Sheet
      visible
      title={t('season')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={apply} />}>
      <MonthDayInput
        dayLabel={t('firstDay')}
        monthLabel={t('firstMonth')}
        value={from}
        onChange={setFrom}
      />
      <MonthDayInput
        dayLabel={t('lastDay')}
        monthLabel={t('lastMonth')}
        value={to}
        onChange={setTo}
      />
      <Text variant="secondary">{t('everyYear')}</Text>
    </Sheet>
  );
}

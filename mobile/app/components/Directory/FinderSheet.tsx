import {
  isWishing,
  type ActivityWish,
} from '@village/contract/directory/activityFinder';
import {useState} from 'react';

import {useFinderTexts} from '../../locales/finder';
import {Button} from '../../ui/Button';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {FieldFrame} from '../../ui/fields/FieldFrame';
import {TextBox} from '../../ui/fields/TextBox';
import {Sheet} from '../../ui/Sheet';
import {useWeekdayNames} from './useWeekdayNames';

interface Props {
  wish: ActivityWish;
  /** Closing the sheet any other way keeps what was chosen too. */
  onDone: (wish: ActivityWish) => void;
}

export function FinderSheet({wish, onDone}: Props) {
  const t = useFinderTexts();
  const weekdays = useWeekdayNames();
  const [age, setAge] = useState(String(wish.age ?? ''));
  const [weekday, setWeekday] = useState(wish.weekday);
  const chosen = {age: age ? Number(age) : null, weekday};
  const finish = () => onDone(chosen);

  return (
    <Sheet
      visible
      title={t('title')}
      onClose={finish}
      footer={
        <>
          <Button label={t('showResults')} onPress={finish} />
          {isWishing(wish) && (
            <Button
              variant="text"
              label={t('clear')}
              onPress={() => onDone({age: null, weekday: null})}
            />
          )}
        </>
      }>
      <TextBox
        kind="digits"
        label={t('ageField')}
        value={age}
        onChangeText={text => setAge(text.replace(/\D/g, '').slice(0, 2))}
        onSubmit={finish}
      />
      <FieldFrame label={t('weekday')}>
        <ChipRow wrap role="radiogroup" label={t('weekday')}>
          {[null, ...weekdays.keys()].map(day => (
            <Chip
              key={String(day)}
              role="radio"
              label={weekdays[day ?? -1] ?? t('anyDay')}
              selected={day === weekday}
              onPress={() => setWeekday(day)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </Sheet>
  );
}

import {
  CLOSED_DAY,
  isClosedDay,
  type Grid,
} from '@village/contract/hours/grid/grid';
import {useState} from 'react';

import {useHoursEditorTexts} from '../../../locales/hoursEditor';
import {MenuSheet} from '../../../ui/MenuSheet';
import {Row} from '../../../ui/Row';
import {RowGroup} from '../../../ui/RowGroup';
import {describeHours} from '../describeHours';
import {useWording} from '../wording';
import {DaySheet} from './DaySheet';

interface Props {
  holidays: Grid['holidays'];
  onChange: (holidays: Grid['holidays']) => void;
}

export function HolidayRow({holidays, onChange}: Props) {
  const t = useHoursEditorTexts();
  const wording = useWording();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const title = wording.t('holidays');
  const hours = typeof holidays === 'string' ? CLOSED_DAY : holidays;

  const describe = (choice: Grid['holidays']) =>
    typeof choice === 'string'
      ? t(choice === 'usual' ? 'holidaysUsual' : 'holidaysUnsaid')
      : describeHours(choice, wording);
  const choices: Grid['holidays'][] = [CLOSED_DAY, 'usual', 'unsaid'];

  return (
    <>
      <RowGroup>
        <Row
          title={title}
          value={describe(holidays)}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <MenuSheet
        visible={isChoosing}
        title={title}
        onClose={() => setIsChoosing(false)}
        items={[
          ...choices.map(choice => ({
            label: describe(choice),
            onPress: () => onChange(choice),
          })),
          {label: t('holidaysSpecial'), onPress: () => setIsEditing(true)},
        ]}
      />
      {isEditing && (
        <DaySheet
          title={title}
          hours={hours}
          startsOpen={isClosedDay(hours)}
          onApply={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

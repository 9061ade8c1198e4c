import {variesOverYear} from '@village/contract/hours/selectors';
import {comingWeek, type Locality} from '@village/contract/hours/timetable';
import {today} from '@village/contract/time/clock';
import {useState} from 'react';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {LabelValue} from '../../ui/LabelValue';
import {Text} from '../../ui/Text';
import {TextLink} from '../../ui/TextLink';
import {describeClosure, describeWeek} from './describeWeek';
import {HoursLines} from './HoursLines';
import {RuleLines} from './RuleLines';
import type {WithHours} from './useHoursText';
import {useWording} from './wording';

interface Props {
  entry: WithHours;
  village?: Locality;
}

export function WeekTable({entry, village}: Props) {
  const wording = useWording();
  const here = useVillage();
  const {clock, insee} = village ?? here;
  const day = today(clock, useNow());
  const [wholeYear, setWholeYear] = useState(false);

  const {hours, schedule, closure} = entry;
  const week = comingWeek(entry, insee, day);
  const hasWeek = week.some(({known, away}) => known && !away);
  return (
    <>
      {!schedule && hours ? (
        <LabelValue label={wording.t('hours')} value={hours} />
      ) : null}
      {schedule &&
        (hasWeek && !wholeYear ? (
          <HoursLines lines={describeWeek(week, wording)} firstIsToday />
        ) : (
          <RuleLines rules={schedule.rules} />
        ))}
      {closure && closure.until > day && (
        <Text variant="label" tone="danger">
          {describeClosure(closure, wording)}
        </Text>
      )}
      {schedule && hasWeek && variesOverYear(schedule, day) && (
        <TextLink
          label={wording.t(wholeYear ? 'showWeek' : 'showAll')}
          onPress={() => setWholeYear(!wholeYear)}
        />
      )}
    </>
  );
}

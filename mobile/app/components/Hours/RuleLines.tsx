import type {Rule} from '@village/contract/hours/schedule';
import {isOver} from '@village/contract/hours/selectors';
import {today} from '@village/contract/time/clock';

import {useVillage} from '../../common/useVillage';
import {describeRule} from './describeRules';
import {HoursLines} from './HoursLines';
import {useWording} from './wording';

/** Every rule in plain words, but for dated ones that are past. */
export function RuleLines({rules}: {rules: Rule[]}) {
  const wording = useWording();
  const day = today(useVillage().clock);
  return (
    <HoursLines
      lines={rules
        .filter(rule => !isOver(rule, day))
        .map(rule => describeRule(rule, wording))}
    />
  );
}

import {gridRules} from '@village/contract/hours/grid/grid';
import {toGrid} from '@village/contract/hours/grid/toGrid';
import {readHours} from '@village/contract/hours/readHours';
import type {Rule} from '@village/contract/hours/schedule';
import type {CorrectableField} from '@village/contract/upkeep/correction';
import {formatPhone} from '@village/contract/validation/phone';
import {useMemo} from 'react';

import {useUpkeepTexts} from '../../locales/upkeep';
import {Text} from '../../ui/Text';
import {RuleLines} from '../Hours/RuleLines';

interface Props {
  field: CorrectableField;
  value: string | null;
}

/** Through the grid, so that two wordings of the same hours read alike. */
function comparableRules(hours: string): Rule[] | undefined {
  const schedule = readHours(hours);
  const grid = schedule && toGrid(schedule);
  return grid ? gridRules(grid) : schedule?.rules;
}

export function FieldValue({field, value}: Props) {
  const t = useUpkeepTexts();
  const rules = useMemo(
    () => (field === 'hours' && value ? comparableRules(value) : undefined),
    [field, value],
  );
  if (rules) {
    return <RuleLines rules={rules} />;
  }
  return value ? (
    <Text selectable>{field === 'phone' ? formatPhone(value) : value}</Text>
  ) : (
    <Text tone="muted">{t('blank')}</Text>
  );
}

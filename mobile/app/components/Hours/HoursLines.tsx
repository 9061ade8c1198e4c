import {LabelValue} from '../../ui/LabelValue';
import {Text} from '../../ui/Text';
import type {HoursLine} from './describeRules';

interface Props {
  lines: HoursLine[];
  firstIsToday?: boolean;
}

export function HoursLines({lines, firstIsToday}: Props) {
  return lines.map(({label, value, note}, index) => (
    <LabelValue
      key={index}
      label={label}
      value={value}
      bold={firstIsToday && index === 0}>
      {note ? (
        <Text variant="secondary" tone="accent">
          {note}
        </Text>
      ) : null}
    </LabelValue>
  ));
}

import type {Locality, Timetable} from '@village/contract/hours/timetable';

import {Text} from '../../ui/Text';
import {useOpenStatus} from './useOpenStatus';

interface Props {
  entry: Timetable;
  village?: Locality;
}

export function OpenStatus({entry, village}: Props) {
  const status = useOpenStatus(entry, village);
  return (
    status && (
      <Text variant="label" tone={status.tone}>
        {status.text}
      </Text>
    )
  );
}

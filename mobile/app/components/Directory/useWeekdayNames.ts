import {capitalise} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';

/** Monday first, each with a capital. */
export function useWeekdayNames(): string[] {
  const format = useFormat(useVillage().clock);
  return Array.from({length: 7}, (_, weekday) =>
    capitalise(format.weekday(weekday)),
  );
}

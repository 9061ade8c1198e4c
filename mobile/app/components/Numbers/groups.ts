import type {ImportantNumber} from '@village/contract/numbers/number';

export interface NumberGroup {
  id: string;
  numbers: ImportantNumber[];
}

export function byGroup(numbers: ImportantNumber[] = []): NumberGroup[] {
  return [...new Set(numbers.map(number => number.group))].map(id => ({
    id,
    numbers: numbers.filter(number => number.group === id),
  }));
}

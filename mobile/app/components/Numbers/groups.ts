import type {Language, Localised} from '@village/contract/language';
import {
  NUMBER_GROUPS,
  type ImportantNumber,
} from '@village/contract/numbers/number';

const LABELS = new Map<string, Localised>(Object.entries(NUMBER_GROUPS));

export function groupLabel(group: string, language: Language): string {
  return LABELS.get(group)?.[language] ?? group;
}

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

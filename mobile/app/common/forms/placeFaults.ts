import type {Control, FieldValues} from 'react-hook-form';

export interface PlacedFault {
  name: string;
  message: string;
  /** False when the form has no field to show it under. */
  isShown: boolean;
}

/** Gives each message to its field, or to the nearest field that contains it. */
export function placeFaults<Values extends FieldValues>(
  control: Control<Values>,
  messages: Record<string, string>,
): PlacedFault[] {
  return Object.entries(messages).map(([path, message]) => {
    const steps = path.split('.');
    const field = steps
      .map((_, index) => steps.slice(0, steps.length - index).join('.'))
      .find(name => control._names.mount.has(name));
    return {name: field ?? (path || 'form'), message, isShown: !!field};
  });
}

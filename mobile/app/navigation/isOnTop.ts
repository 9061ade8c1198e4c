import {stateAt} from './links';
import {stackRoutes, TABS} from './stack';

/** Whether the screen that a link opens is the one being looked at. */
export function isOnTop(path: string): boolean {
  const top = stackRoutes().at(-1);
  const target = stateAt(path).routes.at(-1);
  return (
    top !== undefined &&
    top.name !== TABS &&
    top.name === target?.name &&
    Object.entries(target.params ?? {}).every(
      ([name, value]) => top.params?.[name] === value,
    )
  );
}

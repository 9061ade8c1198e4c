const TOGGLES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** react-native-web lets the space bar press buttons only. */
export function pressOnSpace(event: KeyboardEvent) {
  const {key, repeat, target} = event;
  if (key === ' ' && target instanceof HTMLElement && target.matches(TOGGLES)) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
}

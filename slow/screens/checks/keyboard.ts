import type {Locator} from '@playwright/test';

/** Runs in the page: notes each control, and crosses it off when it gets the focus. */
function watchFocus(root: Element) {
  const CONTROLS = `a[href], button, input, textarea, select, [role=button], [role=link],
    [role=tab], [role=radio], [role=checkbox], [role=switch]`;
  const MOST_STOPS = 400;
  const nameOf = (element: Element) =>
    `“${(element.ariaLabel ?? element.textContent).slice(0, 60)}”`;
  const hasRing = (element: Element) =>
    getComputedStyle(element).outlineStyle !== 'none';
  const looksPressable = (element: Element) =>
    getComputedStyle(element).cursor === 'pointer' &&
    !element.closest(`${CONTROLS}, label`);

  const waiting = new Set(
    [...root.querySelectorAll('*')].filter(
      element =>
        (element.matches(CONTROLS) || looksPressable(element)) &&
        element.checkVisibility() &&
        !element.matches(':disabled, [aria-disabled=true]'),
    ),
  );
  const faults = new Set<string>();
  const stops: Element[] = [];

  return {
    /** Looks at the present stop, and tells whether there is more to see. */
    note() {
      const stop = document.activeElement;
      waiting.delete(stop);
      if (!root.contains(stop)) {
        if (root.id !== 'root') {
          faults.add(`the focus leaves the sheet for ${nameOf(stop)}`);
        }
      } else if (!hasRing(stop) && !hasRing(stop.parentElement)) {
        faults.add(`${nameOf(stop)} shows no focus`);
      }
      // A date field keeps the focus for several stops in a row.
      const isBackRound = stops.at(-1) !== stop && stops.includes(stop);
      stops.push(stop);
      return waiting.size > 0 && !isBackRound && stops.length < MOST_STOPS;
    },
    faults: () => [
      ...faults,
      // A long list drops the rows that are far from view.
      ...[...waiting]
        .filter(element => element.isConnected)
        .map(element => `${nameOf(element)} is out of Tab’s reach`),
    ],
  };
}

/** Tabs through every control, then a little further, where a sheet must wrap. */
export async function keyboardFaults(top: Locator): Promise<string[]> {
  const watch = await top.evaluateHandle(watchFocus);
  const step = async (key: string) => {
    await top.page().keyboard.press(key);
    return watch.evaluate(focus => focus.note());
  };
  while (await step('Tab')) {}
  for (const key of ['Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await step(key);
  }
  return watch.evaluate(focus => focus.faults());
}

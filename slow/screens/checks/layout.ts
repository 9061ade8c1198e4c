import type {Locator} from '@playwright/test';

/** Runs in the page, so it can use nothing from outside its own body. */
function measure(root: Element): string[] {
  const SLACK = 1.5;
  const NARROWEST_PICKER = 4;
  /** At 200% a longer word can be wider than a small phone's card. */
  const WHOLE_WORD = /(?<![\p{L}\d@./-])\p{L}{2,12}(?![\p{L}\d@/]|\.\S)/gu;
  const faults = new Set<string>();

  const scrolls = (overflow: string) => /auto|scroll/.test(overflow);
  const isRail = ({overflowX, overflowY}: CSSStyleDeclaration) =>
    scrolls(overflowX) && !scrolls(overflowY);

  /** Whether a box leaves what holds it, up to the scroller that can show it. */
  function escape(rect: DOMRect, from: Element): string | undefined {
    let isHeldAcross = true;
    let isHeldDown = true;
    for (let box = from; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      isHeldAcross &&= !isRail(style);
      isHeldDown &&= !scrolls(style.overflowY);
      const holds =
        style.overflowX !== 'visible' || box.matches('button, [role=tab]');
      const isOutAcross =
        rect.left < edge.left - SLACK || rect.right > edge.right + SLACK;
      const middle = rect.top + rect.height / 2;
      const isOutDown = middle < edge.top || middle > edge.bottom;
      if (holds && isHeldAcross && isOutAcross) {
        return 'overflows sideways';
      }
      if (holds && isHeldDown && isOutDown) {
        return 'is cut off';
      }
    }
  }

  function linesOf(node: Node, start: number, end: number) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    // An excerpt is cut on purpose, and its whole text is a tap away.
    if (
      !node.parentElement.checkVisibility() ||
      node.parentElement.closest('[data-testid=excerpt]')
    ) {
      continue;
    }
    for (const word of node.data.matchAll(/\S+/g)) {
      for (const line of linesOf(
        node,
        word.index,
        word.index + word[0].length,
      )) {
        const fault = escape(line, node.parentElement);
        if (fault) {
          faults.add(`“${node.data.slice(0, 60)}” ${fault}`);
        }
      }
    }
    for (const word of node.data.matchAll(WHOLE_WORD)) {
      const lines = linesOf(node, word.index, word.index + word[0].length);
      if (new Set(lines.map(line => line.top)).size > 1) {
        faults.add(`“${word[0]}” is split across lines`);
      }
    }
  }

  for (const control of root.querySelectorAll('button, input, textarea')) {
    const fault =
      control.checkVisibility() &&
      escape(control.getBoundingClientRect(), control.parentElement);
    if (fault) {
      faults.add(
        `control “${control.ariaLabel ?? control.textContent}” ${fault}`,
      );
    }
  }
  // The browser draws a day or a time itself, where it cannot be measured.
  for (const picker of root.querySelectorAll('[type=date], [type=time]')) {
    const em = parseFloat(getComputedStyle(picker).fontSize);
    if (
      picker.checkVisibility() &&
      picker.clientWidth < NARROWEST_PICKER * em
    ) {
      faults.add(`“${picker.ariaLabel}” is too narrow for its value`);
    }
  }
  return [...faults];
}

/** Text and controls that overflow sideways, are cut off, or break mid-word. */
export const layoutFaults = (top: Locator) => top.evaluate(measure);

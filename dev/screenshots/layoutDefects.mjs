/**
 * Runs in the page. Describes each amount or word that is split across lines, each text that
 * extends beyond the screen or its card, and each target that is smaller than 48 dp.
 */
export function findLayoutDefects() {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1.5;
  const AMOUNT_PATTERN = /[\d.,]+\s₫/g;
  const WORD_PATTERN = /[\p{L}\d₫]+/gu;
  const TARGET_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
    .map((role) => `[role="${role}"]`)
    .concat('input')
    .join();
  // The arrows under the revenue chart are full-size targets for its narrow bars.
  const EXEMPT_SELECTOR = '[data-testid="revenue-plot"] *';

  const isOnTopScreen = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');

  function getLineBoxes(node, start, end) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isOutsideContainer(box, element) {
    for (let container = element; container; container = container.parentElement) {
      const { display, overflowX } = getComputedStyle(container);
      if (overflowX === 'auto') return false;
      if (display === 'inline' || display === 'contents') continue;
      const { left, right } = container.getBoundingClientRect();
      if (box.left < left - TOLERANCE || box.right > right + TOLERANCE) {
        if (overflowX !== 'visible' || getComputedStyle(container).borderRightWidth !== '0px')
          return true;
      }
    }
    return false;
  }

  function findTextDefects(node) {
    const element = node.parentElement;
    const getMatchBoxes = (pattern) =>
      [...node.data.matchAll(pattern)].map(({ index, 0: text }) =>
        getLineBoxes(node, index, index + text.length),
      );
    const isSplit = (boxes) => boxes.some(({ top }) => top > boxes[0].top + TOLERANCE);
    const isTruncated = element.scrollHeight > element.clientHeight + 4;
    const wordBoxes = getMatchBoxes(WORD_PATTERN);

    if (getMatchBoxes(AMOUNT_PATTERN).some((boxes) => isTruncated || isSplit(boxes)))
      return [`amount is cut: "${node.data}"`];
    if (!node.data.includes('@') && wordBoxes.some(isSplit))
      return [`word is split: "${node.data}"`];
    if (wordBoxes.flat().some((box) => isOutsideContainer(box, element)))
      return [`text is clipped: "${node.data}"`];
    return [];
  }

  function findTargetDefects(element) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) >= MIN_TARGET_SIZE - TOLERANCE) return [];
    return [`target is ${width} × ${height}: "${element.ariaLabel ?? element.textContent}"`];
  }

  const elements = [...document.querySelectorAll('#root *')].filter(isOnTopScreen);
  return [
    ...elements
      .flatMap((element) => [...element.childNodes])
      .filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
      .flatMap(findTextDefects),
    ...elements
      .filter((element) => element.matches(TARGET_SELECTOR) && !element.matches(EXEMPT_SELECTOR))
      .flatMap(findTargetDefects),
  ];
}

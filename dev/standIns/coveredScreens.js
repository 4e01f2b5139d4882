/**
 * A phone keeps the layout of a screen under another one; the browser's stack removes it. FlashList
 * then measures every row as 0 high, renders all of them and loses its scroll position.
 */
export function keepCoveredScreenLayout() {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}

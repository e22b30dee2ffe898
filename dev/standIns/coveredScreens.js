/**
 * On a phone a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * where FlashList measures every row as zero high and so mounts all of them.
 */
export function keepCoveredScreensLaidOut() {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}

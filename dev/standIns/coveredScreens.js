/**
 * On a phone a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * where a list measures every row as zero high and loses its place.
 */
export function keepCoveredScreensLaidOut() {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}

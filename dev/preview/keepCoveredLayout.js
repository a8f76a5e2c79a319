/**
 * On a phone, a covered screen keeps its layout. The web navigator sets `display: none` on it, which
 * makes FlashList measure every row as empty and lose its scroll position. This restores the layout.
 */
const style = document.createElement('style');
style.textContent = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    opacity: 0;
    visibility: hidden;
  }`;
document.head.append(style);

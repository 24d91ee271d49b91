function countModals(): number {
  return document.querySelectorAll('[aria-modal]').length;
}

/**
 * When a touch ends, a browser clicks whatever is under it by then, such as the sheet that a long
 * press opened. A phone keeps a touch on the view that it began on.
 */
export function preventGhostClicks(): void {
  let initialModalCount = 0;
  document.addEventListener('touchstart', () => (initialModalCount = countModals()), true);
  document.addEventListener(
    'touchend',
    (event) => event.cancelable && countModals() > initialModalCount && event.preventDefault(),
    true,
  );
}

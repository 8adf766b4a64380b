/**
 * The slider's browser build caches its position, and misses it when it renders during its first
 * layout. A resize event makes it measure again.
 */
export function remeasureSlidersOnTouch(): void {
  document.addEventListener('pointerdown', ({ target }) => {
    if (target instanceof Element && target.closest('[role="slider"]')) {
      window.dispatchEvent(new Event('resize'));
    }
  });
}

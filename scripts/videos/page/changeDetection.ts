let hasChanged = true;
/** A browser clears a canvas when it is resized, and the app redraws it one frame later. */
let isCanvasBlank = false;

function markChanged(): void {
  hasChanged = true;
}

function handleMutations(records: MutationRecord[]): void {
  markChanged();
  isCanvasBlank ||= records.some(
    ({ target, attributeName }) => target instanceof HTMLCanvasElement && attributeName === 'height'
  );
}

/** Watches everything that can alter the page's pixels: the DOM, scrolling, typing and WebGL. */
export function observeChanges(): void {
  new MutationObserver(handleMutations).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (const eventType of ['scroll', 'input', 'focusin', 'focusout']) {
    addEventListener(eventType, markChanged, { capture: true });
  }

  // The 3D view starts each frame with a clear.
  const { clear } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.clear = function (mask) {
    markChanged();
    isCanvasBlank = false;
    clear.call(this, mask);
  };
}

/** Returns whether the page has changed. A change with a blank canvas is reported a call later. */
export function consumeChanges(): boolean {
  if (isCanvasBlank) {
    isCanvasBlank = false;
    return false;
  }
  const result = hasChanged;
  hasChanged = false;
  return result;
}

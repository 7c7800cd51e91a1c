const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press once a swipe begins, but a browser still fires `click` after a drag. */
export function cancelClicksAfterDrag(): void {
  let startX = 0;

  function handlePointerDown(event: PointerEvent) {
    startX = event.clientX;
  }

  function handleClick(event: MouseEvent) {
    const isPointerClick = event.detail > 0;
    if (
      isPointerClick &&
      Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}

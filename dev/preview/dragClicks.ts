const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press once a swipe begins, but a browser keeps it and then fires `click`. */
export function cancelClicksAfterDrag(): void {
  let startX = 0;

  function handlePointerDown(event: PointerEvent) {
    startX = event.clientX;
  }

  function isDrag(event: MouseEvent) {
    return Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE;
  }

  function handlePointerMove(event: PointerEvent) {
    if (event.buttons > 0 && isDrag(event)) {
      // react-native-web cancels the current press on this event.
      event.target?.dispatchEvent(
        new DragEvent('dragstart', { bubbles: true }),
      );
    }
  }

  function handleClick(event: MouseEvent) {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && isDrag(event)) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('pointermove', handlePointerMove, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}

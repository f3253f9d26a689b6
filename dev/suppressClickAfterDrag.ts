const TOUCH_SLOP_PX = 10;

/**
 * On a phone a drag cancels the press under the finger. A browser still clicks an element that
 * moved with the mouse, such as a row of a dragged sheet.
 */
export function suppressClickAfterDrag(): void {
    let lastPointerDown: PointerEvent | undefined;
    window.addEventListener('pointerdown', (event) => (lastPointerDown = event), { capture: true });
    window.addEventListener(
        'click',
        (event) => {
            const isFromKeyboard = event.detail === 0;
            if (!lastPointerDown || isFromKeyboard) {
                return;
            }
            const distancePx = Math.hypot(event.x - lastPointerDown.x, event.y - lastPointerDown.y);
            if (distancePx > TOUCH_SLOP_PX) {
                event.stopPropagation();
            }
        },
        { capture: true },
    );
}

import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 450;
const DOUBLE_TAP_DISTANCE_PX = 24;

let firstTouch = { time: -Infinity, pageX: 0, pageY: 0 };
/** The control that the latest tap, or the latest run of quick taps on one spot, has pressed. */
let pressedControlId: string | undefined;
let isRepeatedTap = false;

/** Takes the time from the event, because rendering delays the handler on a slow phone. */
function getTouch({ nativeEvent, timeStamp }: GestureResponderEvent): typeof firstTouch {
  const { pageX, pageY } = nativeEvent.changedTouches[0] ?? nativeEvent;
  // A browser's event has `timeStamp` only.
  return { time: nativeEvent.timestamp || timeStamp, pageX, pageY };
}

/** Whether the touch that starts with `event` repeats one that has just pressed a control. */
export function isRepeatedTouch(event: GestureResponderEvent): boolean {
  if (!pressedControlId) return false;
  const { time, pageX, pageY } = getTouch(event);
  return (
    time - firstTouch.time < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - firstTouch.pageX, pageY - firstTouch.pageY) < DOUBLE_TAP_DISTANCE_PX
  );
}

/** The root view's `onTouchStart`. */
export function recordTouchStart(event: GestureResponderEvent): void {
  isRepeatedTap = isRepeatedTouch(event);
  if (isRepeatedTap) return;
  firstTouch = getTouch(event);
  pressedControlId = undefined;
}

/**
 * Returns `false` for the second half of a double tap that hits another control than the first
 * did, such as a button of the screen or dialog that the first half opened.
 */
export function acceptPress(controlId: string): boolean {
  const isAccepted = !isRepeatedTap || pressedControlId === controlId;
  if (isAccepted) pressedControlId = controlId;
  // A screen reader's or a keyboard's press comes without a touch.
  isRepeatedTap = false;
  return isAccepted;
}

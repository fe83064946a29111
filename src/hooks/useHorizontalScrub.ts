import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const DRAG_THRESHOLD = 10;

/**
 * Responder handlers that report the horizontal position of a tap or a drag within the view. They
 * never block the native responder, so a vertical drag scrolls the parent and reports nothing.
 */
export function useHorizontalScrub(onScrub: (x: number) => void): GestureResponderHandlers {
  // Later positions use `pageX`: on Android, `locationX` follows whichever view is under the touch.
  const gestureRef = useRef({ viewLeft: 0, startPageX: 0, isDragging: false });

  function reportPosition({ nativeEvent }: GestureResponderEvent): void {
    onScrub(nativeEvent.pageX - gestureRef.current.viewLeft);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, locationX } }) {
      gestureRef.current = { viewLeft: pageX - locationX, startPageX: pageX, isDragging: false };
    },
    onResponderMove(event) {
      const gesture = gestureRef.current;
      gesture.isDragging ||=
        Math.abs(event.nativeEvent.pageX - gesture.startPageX) > DRAG_THRESHOLD;
      if (gesture.isDragging) reportPosition(event);
    },
    onResponderRelease: reportPosition,
  };
}

import { act, type screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

type View = typeof screen.root;

export function getStyle(view: View): ViewStyle {
  return StyleSheet.flatten(view.props.style) ?? {};
}

export function findAncestor(view: View, predicate: (ancestor: View) => unknown): View {
  if (!view.parent) throw new Error('No ancestor matches the predicate.');
  return predicate(view.parent) ? view.parent : findAncestor(view.parent, predicate);
}

/** Two fingers, `distance` apart around a fixed centre. */
function createPinchEvent(distance: number, timestamp: number) {
  const touches = [-distance / 2, distance / 2].map((offset) => ({ pageX: 200 + offset, pageY: 300 }));
  const touchBank = touches.map(({ pageX, pageY }) => ({
    touchActive: true,
    currentTimeStamp: timestamp,
    currentPageX: pageX,
    currentPageY: pageY,
    previousPageX: pageX,
    previousPageY: pageY,
  }));
  return {
    nativeEvent: { touches },
    touchHistory: { touchBank, numberActiveTouches: 2, mostRecentTimeStamp: timestamp },
  };
}

/** `view` holds the handlers of a `PanResponder`. */
export function pinchView(view: View, startDistance: number, endDistance: number) {
  act(() => {
    view.props.onResponderGrant(createPinchEvent(startDistance, 1));
    view.props.onResponderMove(createPinchEvent(startDistance, 2));
    view.props.onResponderMove(createPinchEvent(endDistance, 3));
    view.props.onResponderRelease(createPinchEvent(endDistance, 4));
  });
}

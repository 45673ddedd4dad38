import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// In fractions of the page. A tap places a box large enough for a printed tax file number.
const TAP_BOX = { width: 0.2, height: 0.024 };
const MIN_BOX_LENGTH = 0.016;

function createCentredBox(centre, { width, height }) {
  return {
    x: Math.min(Math.max(centre.x - width / 2, 0), 1 - width),
    y: Math.min(Math.max(centre.y - height / 2, 0), 1 - height),
    width,
    height,
  };
}

/** A drag along one line of text has almost no height, so each side has a minimum. */
function createBoxBetween(start, end) {
  return createCentredBox(
    { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    {
      width: Math.max(Math.abs(end.x - start.x), MIN_BOX_LENGTH),
      height: Math.max(Math.abs(end.y - start.y), MIN_BOX_LENGTH),
    },
  );
}

/** Covers a PageViewport and turns a drag or a tap into a box. `onDraftChange` follows the drag, then gets null. */
export function BoxDrawingLayer({ viewport, onDraftChange, onDraw }) {
  const startPoint = useRef(null);
  const getDraggedBox = event =>
    createBoxBetween(startPoint.current, viewport.toPagePoint(event));

  /* eslint-disable react-hooks/refs -- The builder stores these callbacks; they run on touch, not during render. */
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onBegin(event => {
      startPoint.current = viewport.toPagePoint(event);
    })
    .onUpdate(event => onDraftChange(getDraggedBox(event)))
    .onEnd((event, isCompleted) => isCompleted && onDraw(getDraggedBox(event)))
    .onFinalize(() => onDraftChange(null));
  /* eslint-enable react-hooks/refs */
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('place-box')
    .onStart(event =>
      onDraw(createCentredBox(viewport.toPagePoint(event), TAP_BOX)),
    );

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        aria-label="Page to draw a box on"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

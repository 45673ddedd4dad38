import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../theme';

// The page is laid out at this width and scaled down, because iOS and Android
// decode an image at its layout size, and scaling that up would blur it.
const PAGE_LAYOUT_WIDTH = 900;
const PAGE_MARGIN = 12;
const READING_ZOOM = 2;
const MAX_ZOOM = 6;

function clampNumber(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the page in view along one axis; a page shorter than the viewport is centred. */
function clampOffset(offset, pageLength, viewportLength) {
  'worklet';
  const minOffset = viewportLength - pageLength - PAGE_MARGIN;
  return minOffset > PAGE_MARGIN
    ? (viewportLength - pageLength) / 2
    : clampNumber(offset, minOffset, PAGE_MARGIN);
}

function clampTransform({ x, y, scale }, layout) {
  'worklet';
  return {
    x: clampOffset(x, layout.pageWidth * scale, layout.width),
    y: clampOffset(y, layout.pageHeight * scale, layout.height),
    scale,
  };
}

/** Returns `transform` at `scale`, with the viewport point (`focalX`, `focalY`) unmoved. */
function scaleAround(transform, scale, focalX, focalY) {
  'worklet';
  const ratio = scale / transform.scale;
  return {
    x: focalX - (focalX - transform.x) * ratio,
    y: focalY - (focalY - transform.y) * ratio,
    scale,
  };
}

function centreBox(box, scale, layout) {
  return {
    x: layout.width / 2 - (box.x + box.width / 2) * layout.pageWidth * scale,
    y: layout.height / 2 - (box.y + box.height / 2) * layout.pageHeight * scale,
    scale,
  };
}

/**
 * Pan and zoom state for `PageViewport`. At zoom 1 the page fills the viewport's
 * width. A new `focusBox` is panned to the centre at the user's current zoom.
 */
export function usePageViewport(page, focusBox) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  // A scale of 0 hides the page until the viewport has been measured.
  const transform = useSharedValue({ x: 0, y: 0, scale: 0 });

  const pageHeight = (PAGE_LAYOUT_WIDTH * page.height) / page.width;
  const layout = { ...size, pageWidth: PAGE_LAYOUT_WIDTH, pageHeight };
  const fitScale = (size.width - 2 * PAGE_MARGIN) / PAGE_LAYOUT_WIDTH;

  function moveTo(unclampedTarget) {
    const target = clampTransform(unclampedTarget, layout);
    const isVisible = transform.get().scale > 0;
    transform.set(
      isVisible ? withTiming(target, { duration: durationsMs.pan }) : target,
    );
  }

  function showFocusBox(scale) {
    moveTo(
      focusBox
        ? centreBox(focusBox, scale, layout)
        : { x: PAGE_MARGIN, y: PAGE_MARGIN, scale },
    );
  }

  const refocus = useEffectEvent(() => showFocusBox(fitScale * zoom));
  useEffect(() => {
    if (size.width > 0) refocus();
  }, [size.width, size.height, page.pageNumber, focusBox?.x, focusBox?.y]);

  /** Zooms in or out around `point` of the viewport, or around the focus box without one. */
  function toggleZoom(point) {
    const nextZoom = zoom > 1 ? 1 : READING_ZOOM;
    const scale = fitScale * nextZoom;
    setZoom(nextZoom);
    if (point) moveTo(scaleAround(transform.get(), scale, point.x, point.y));
    else showFocusBox(scale);
  }

  /** Converts a point of the viewport to fractions of the page. */
  function toPagePoint(point) {
    const { x, y, scale } = transform.get();
    return {
      x: clampNumber((point.x - x) / (PAGE_LAYOUT_WIDTH * scale), 0, 1),
      y: clampNumber((point.y - y) / (pageHeight * scale), 0, 1),
    };
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(
        clampTransform({ x: x + changeX, y: y + changeY, scale }, layout),
      );
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const scale = clampNumber(
        current.scale * scaleChange,
        fitScale,
        fitScale * MAX_ZOOM,
      );
      transform.set(
        clampTransform(scaleAround(current, scale, focalX, focalY), layout),
      );
    })
    .onEnd(() => {
      scheduleOnRN(setZoom, transform.get().scale / fitScale);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(toggleZoom);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
    pageStyle: [
      { width: PAGE_LAYOUT_WIDTH, height: pageHeight },
      transformStyle,
    ],
    onLayout: ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => setSize({ width, height }),
    isZoomed: zoom > 1,
    toggleZoom,
    toPagePoint,
  };
}

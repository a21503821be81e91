import { Animated } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Point {
  x: number;
  y: number;
}

interface ZoomController {
  gesture: ComposedGesture;
  scale: Animated.Value;
  offset: Animated.ValueXY;
  zoomBy(factor: number): void;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Pinch, pan and double tap for content that fills a viewport of the given size. */
export function createZoomController(width: number, height: number): ZoomController {
  const center = { x: width / 2, y: height / 2 };
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let current = { scale: 1, x: 0, y: 0 };

  /** Limits the offset, so that the content always covers the viewport. */
  function setTransform(newScale: number, { x, y }: Point): void {
    const [maxX, maxY] = [center.x * (newScale - 1), center.y * (newScale - 1)];
    current = { scale: newScale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
    scale.setValue(current.scale);
    offset.setValue(current);
  }

  /** The content under `focus` stays under it. */
  function zoomTo(targetScale: number, focus: Point): void {
    const newScale = clampValue(targetScale, 1, MAX_SCALE);
    const growth = newScale / current.scale - 1;
    setTransform(newScale, {
      x: current.x - (focus.x - center.x - current.x) * growth,
      y: current.y - (focus.y - center.y - current.y) * growth,
    });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(current.scale * scaleChange, { x: focalX, y: focalY }),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform(current.scale, { x: current.x + changeX, y: current.y + changeY }),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart((point) => zoomTo(current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, point));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    scale,
    offset,
    zoomBy: (factor) => zoomTo(current.scale * factor, center),
  };
}

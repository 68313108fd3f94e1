import { createCameraAt } from '../../../../src/features/map/geometry/camera';
import { LUMBRIDGE } from '../../../../src/features/map/geometry/mapBounds';
import { createCameraController } from '../../../../src/features/map/viewer/cameraController';
import { createGestureTracker } from '../../../../src/features/map/viewer/gestureTracker';

const CENTER = { x: 200, y: 150 };
const AT_REST = { x: 0, y: 0 };

beforeEach(() => jest.useFakeTimers());

function setUpGestures(isInteractive = true) {
  const controller = createCameraController(
    createCameraAt(LUMBRIDGE, 2),
    { width: 400, height: 300 },
    false,
  );
  const onPressPoint = jest.fn();
  const tracker = createGestureTracker(controller, () => ({ isInteractive, onPressPoint }));
  function tapAt(position: { x: number; y: number }) {
    tracker.startGesture(position);
    tracker.endGesture(AT_REST);
  }
  return { controller, tracker, onPressPoint, tapAt };
}

test('one finger pans', () => {
  const { controller, tracker } = setUpGestures();

  tracker.startGesture(CENTER);
  tracker.updateTouches([{ x: 100, y: 150 }]);

  expect(controller.getCamera().center).toEqual({ x: 3272.5, y: 3218.5 });
});

test('two fingers scale by the ratio of their distances', () => {
  const { controller, tracker } = setUpGestures();

  tracker.startGesture({ x: 150, y: 150 });
  tracker.updateTouches([
    { x: 150, y: 150 },
    { x: 250, y: 150 },
  ]);
  tracker.updateTouches([
    { x: 50, y: 150 },
    { x: 350, y: 150 },
  ]);

  expect(controller.getCamera()).toEqual(createCameraAt(LUMBRIDGE, 6));
});

test('lifting one finger of a pinch does not move the map', () => {
  const { controller, tracker } = setUpGestures();
  tracker.startGesture({ x: 100, y: 100 });
  tracker.updateTouches([
    { x: 100, y: 100 },
    { x: 300, y: 200 },
  ]);

  tracker.updateTouches([{ x: 300, y: 200 }]);

  expect(controller.getCamera()).toEqual(createCameraAt(LUMBRIDGE, 2));
});

test('a quick release keeps the map moving, and then stops requesting frames', () => {
  const { controller, tracker } = setUpGestures();
  tracker.startGesture(CENTER);
  tracker.updateTouches([{ x: 100, y: 150 }]);

  tracker.endGesture({ x: -1, y: 0 });
  jest.advanceTimersByTime(2000);

  expect(controller.getCamera().center.x).toBeGreaterThan(3400);
  expect(jest.getTimerCount()).toBe(0);
});

test('a finger that rests before it lifts starts no fling', () => {
  const { controller, tracker } = setUpGestures();
  tracker.startGesture(CENTER);
  tracker.updateTouches([{ x: 100, y: 150 }]);
  jest.advanceTimersByTime(300);

  tracker.endGesture({ x: -1, y: 0 });
  jest.advanceTimersByTime(2000);

  expect(controller.getCamera().center.x).toBe(3272.5);
});

test('a tap reports the square under the finger', () => {
  const { onPressPoint, tapAt } = setUpGestures();

  tapAt({ x: 220, y: 130 });
  jest.advanceTimersByTime(1000);

  expect(onPressPoint.mock.calls).toEqual([[{ x: 3232, y: 3228, plane: 0 }]]);
});

test('a double tap zooms in and reports no square', () => {
  const { controller, onPressPoint, tapAt } = setUpGestures();

  tapAt(CENTER);
  tapAt(CENTER);
  jest.advanceTimersByTime(1000);

  expect(controller.getCamera().scale).toBe(4);
  expect(onPressPoint).not.toHaveBeenCalled();
});

test('a drag does not move a map that is not interactive', () => {
  const { controller, tracker } = setUpGestures(false);

  tracker.startGesture(CENTER);
  tracker.updateTouches([{ x: 100, y: 150 }]);

  expect(controller.getCamera()).toEqual(createCameraAt(LUMBRIDGE, 2));
});

test('two quick zoom steps add up', () => {
  const { controller } = setUpGestures();

  controller.zoomBy(2);
  jest.advanceTimersByTime(50);
  controller.zoomBy(2);
  jest.advanceTimersByTime(1000);

  expect(controller.getCamera().scale).toBe(8);
});

import { createCameraAt, panCamera } from '../../../../src/features/map/geometry/camera';
import { LUMBRIDGE } from '../../../../src/features/map/geometry/mapBounds';
import { createCameraController } from '../../../../src/features/map/viewer/cameraController';

const createController = () =>
  createCameraController(createCameraAt(LUMBRIDGE, 4), { width: 400, height: 300 }, true);

test('a pan does not set the scale, which every annotation follows', () => {
  const controller = createController();
  const setScale = jest.spyOn(controller.values.scale, 'setValue');

  controller.setCamera(panCamera(controller.getCamera(), { x: 10, y: 10 }));

  expect(setScale).not.toHaveBeenCalled();
});

test('the offsets do not depend on the scale, so a frame may mix old and new values', () => {
  const controller = createController();

  controller.setCamera(createCameraAt(LUMBRIDGE, 8));

  expect(JSON.parse(JSON.stringify(controller.values))).toEqual({
    offsetX: -3222.5,
    offsetY: 3218.5,
    scale: 8,
  });
});

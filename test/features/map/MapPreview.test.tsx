import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, type ComponentProps } from 'react';
import { MapPreview } from '../../../src/features/map/MapPreview';
import { ToolHostContext, type ToolHost } from '../../../src/host/ToolHost';
import { RuntimeContext } from '../../../src/services/runtime';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';
import { createServicesWithMap } from '../../support/testMap';

const MARKER = { point: { x: 3222, y: 3218, plane: 0 }, label: 'Dig here' };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 300, height: 200 } } };

async function renderPreview(props: Partial<ComponentProps<typeof MapPreview>>, hasMap = true) {
  const services = hasMap
    ? await createServicesWithMap({ useNativeDriver: true })
    : createTestServices();
  const navigateToTool = jest.fn();
  const onRender = jest.fn();
  await render(
    <RuntimeContext value={createTestRuntime(services)}>
      <ToolHostContext value={{ isVisible: true, navigateToTool } as unknown as ToolHost}>
        <Profiler id="map" onRender={onRender}>
          <MapPreview markers={[MARKER]} {...props} />
        </Profiler>
      </ToolHostContext>
    </RuntimeContext>,
  );
  if (hasMap) {
    await act(() => screen.getByRole('img').props.onLayout(LAYOUT_EVENT));
    await screen.findByText('Test map');
    await screen.findByTestId('map-tile-2/50/50');
  }
  return { navigateToTool, onRender };
}

function createTouchEvent(x: number, timeStamp: number) {
  const touch = { pageX: x, pageY: 100, locationX: x, locationY: 100 };
  return {
    nativeEvent: { ...touch, touches: [touch] },
    touchHistory: {
      touchBank: [
        { touchActive: true, currentPageX: x, currentPageY: 100, currentTimeStamp: timeStamp },
      ],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeStamp,
    },
  };
}

test('renders nothing while no map is downloaded', async () => {
  await renderPreview({ hasOpenButton: true }, false);

  expect(screen.toJSON()).toBeNull();
});

test('names the floor of a marker above the ground', async () => {
  await renderPreview({ markers: [{ ...MARKER, point: { ...MARKER.point, plane: 2 } }] });

  expect(screen.getByText('Dig here · 2nd floor')).toBeOnTheScreen();
});

test('"Open map" opens the World map tool on the marker', async () => {
  const { navigateToTool } = await renderPreview({ hasOpenButton: true });

  await fireEvent.press(screen.getByRole('button', { name: 'Open map' }));

  expect(navigateToTool).toHaveBeenCalledWith({
    toolId: 'world-map',
    params: { x: '3222', y: '3218', plane: '0', label: 'Dig here' },
  });
});

test('a plain preview leaves touches to the surrounding scroll view', async () => {
  await renderPreview({});

  expect(screen.getByRole('img').props.onStartShouldSetResponder(createTouchEvent(0, 0))).toBe(
    false,
  );
});

test('a preview that reports taps gives up the gesture to a scroll view', async () => {
  await renderPreview({ onPressPoint: jest.fn() });

  expect(screen.getByRole('img').props.onResponderTerminationRequest(createTouchEvent(0, 0))).toBe(
    true,
  );
});

test('a pan of 100 frames renders only when new tiles come into range', async () => {
  const { onRender } = await renderPreview({ isInteractive: true });
  const { onResponderGrant, onResponderMove } = screen.getByRole('img').props;
  await act(() => onResponderGrant(createTouchEvent(0, 0)));
  onRender.mockClear();

  for (let frame = 1; frame <= 100; frame += 1) {
    await act(() => onResponderMove(createTouchEvent(frame * 3, frame)));
  }

  expect(await screen.findByTestId('map-tile-2/48/50')).toBeOnTheScreen();
  expect(onRender.mock.calls.length).toBeLessThan(10);
});

import mapPinIcon from '@iconify-icons/lucide/map-pin';
import rotateIcon from '@iconify-icons/lucide/rotate-ccw';
import undoIcon from '@iconify-icons/lucide/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isOnSurface } from '../../../features/map/geometry/mapBounds';
import type { MapMarker } from '../../../features/map/mapMarker';
import { MapPreview } from '../../../features/map/MapPreview';
import { useIsMapReady } from '../../../features/map/useIsMapReady';
import { getSpotPoint } from '../../../game/hotCold';
import type { WorldPoint } from '../../../game/worldPoint';
import { useToolHost } from '../../../host/ToolHost';
import { useIsTallScreen } from '../../../host/useIsTallScreen';
import { useToolHeader } from '../../../host/useToolHeader';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Fill, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { createStylesHook, MAX_CONTENT_WIDTH, useTheme } from '../../../ui/theme';
import { PlaceList } from './PlaceList';
import { SpotList } from './SpotList';
import { TemperatureGrid } from './TemperatureGrid';
import { useSolver, type Solver } from './useSolver';

/** A finger on the map is less exact than a named place. */
const MAP_TAP_TOLERANCE_SQUARES = 12;
/** More pins than this would cover each other, so the spots become dots. */
const MAX_PIN_COUNT = 10;
/** A window grows to this size, so that its map is large enough to tap. */
const WINDOW_SIZE_WITH_MAP = { width: 460, height: 280 };
/** The controls, the question and all eight temperatures. The map above them shrinks to leave this. */
const TALL_PANEL_MIN_HEIGHT = 336;

/** Only a tall screen has room for the question above the temperatures; elsewhere the title asks it. */
function useSolverTitle({ position }: Solver): string {
  const { isCompact } = useTheme();
  const isTall = useIsTallScreen();
  if (position === null) return 'Hot-cold';
  if (isTall) return `At ${position.name}`;
  return isCompact
    ? `Reading at ${position.name}?`
    : `What does the device say at ${position.name}?`;
}

export function HotColdSolver(): ReactNode {
  const solver = useSolver();
  const { placeQuery } = solver;
  const title = useSolverTitle(solver);
  const windowSize = useIsMapReady() ? WINDOW_SIZE_WITH_MAP : undefined;
  useToolHeader(
    placeQuery === null
      ? { windowSize, title }
      : { windowSize, title: 'Where are you?', onBack: () => solver.setPlaceQuery(null) },
  );
  if (placeQuery !== null) return <PlaceList query={placeQuery} solver={solver} />;
  return <SolverScreen solver={solver} />;
}

function listMarkers({ spots, position }: Solver): MapMarker[] {
  const spotMarkers = spots.flatMap((spot): MapMarker[] => {
    const point = getSpotPoint(spot);
    return point ? [{ point, kind: spots.length <= MAX_PIN_COUNT ? 'pin' : 'dot' }] : [];
  });
  return position ? [...spotMarkers, { point: position.point, kind: 'player' }] : spotMarkers;
}

function SolverControls({ solver }: { solver: Solver }): ReactNode {
  const { isCompact } = useTheme();
  const { position, canUndo } = solver;
  return (
    <Row gap={0}>
      <Fill>
        <Button
          variant={position ? 'secondary' : 'primary'}
          icon={isCompact ? undefined : mapPinIcon}
          label={position ? 'Change place' : 'I’m at…'}
          onPress={() => solver.setPlaceQuery('')}
        />
      </Fill>
      <IconButton icon={undoIcon} label="Undo" disabled={!canUndo} onPress={solver.undo} />
      {position === null && (
        <IconButton
          icon={rotateIcon}
          label="Start over"
          disabled={!canUndo}
          onPress={solver.reset}
        />
      )}
    </Row>
  );
}

function SolverScreen({ solver }: { solver: Solver }): ReactNode {
  const { position } = solver;
  const styles = useStyles();
  const { contentSize } = useToolHost();
  const isMapReady = useIsMapReady();
  const isTall = useIsTallScreen();

  const isWide = contentSize.width > contentSize.height;

  function markPoint(point: WorldPoint): void {
    if (!isOnSurface(point)) return;
    const name = `${point.x}, ${point.y}`;
    solver.setPosition({ name, point, toleranceSquares: MAP_TAP_TOLERANCE_SQUARES });
  }

  return (
    <View style={isWide ? styles.mapBeside : styles.mapAbove}>
      <Fill style={[styles.panel, isTall && styles.tallPanel]}>
        <Screen header={<SolverControls solver={solver} />}>
          {position ? (
            <TemperatureGrid onSelect={solver.addReading} />
          ) : (
            <SpotList solver={solver} hasMap={isMapReady} />
          )}
        </Screen>
      </Fill>
      <MapPreview
        markers={listMarkers(solver)}
        isInteractive
        onPressPoint={markPoint}
        style={isWide ? styles.sideMap : styles.topMap}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ gap, gutter, isCompact }) => ({
  mapBeside: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  mapAbove: { flex: 1, flexDirection: 'column-reverse', gap },
  panel: { minWidth: 184 },
  tallPanel: { minHeight: TALL_PANEL_MIN_HEIGHT },
  sideMap: isCompact
    ? { width: '54%', flexShrink: 1, borderRadius: 0 }
    : { width: '50%', marginRight: gutter, marginBottom: gap },
  topMap: { height: '42%', flexShrink: 1, marginHorizontal: gutter },
}));

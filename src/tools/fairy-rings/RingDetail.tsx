import mapIcon from '@iconify-icons/lucide/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FairyRing } from '../../features/fairyRings/fairyRings';
import { MapPreview } from '../../features/map/MapPreview';
import { getMapRoute } from '../../features/map/mapRoute';
import { useToolHost } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Card, Fill, Row } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { describeRequirements, describeTags, NETWORK_REQUIREMENTS_TEXT } from './ringText';
import { useFavouriteRing } from './useFavouriteRing';

function RingSummary({ ring }: { ring: FairyRing }): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const favouriteAction = useFavouriteRing(ring.code);
  const tagsText = describeTags(ring);
  const requirementsText = describeRequirements(ring);
  const Container = isCompact ? View : Card;
  return (
    <Container>
      <Row>
        <Fill>
          <Text variant="display" color="accent" style={styles.code}>
            {ring.code}
          </Text>
        </Fill>
        <IconButton {...favouriteAction} style={styles.favouriteButton} />
      </Row>
      <View>
        <Text role="heading" variant="title">
          {ring.name}
        </Text>
        {tagsText !== '' && <Text>{tagsText}</Text>}
        {requirementsText !== '' && (
          <Text variant={isCompact ? 'small' : 'body'} color="textMuted">
            {requirementsText}
          </Text>
        )}
      </View>
    </Container>
  );
}

/** The map is below the summary on an upright screen, and beside it in landscape and in a window. */
export function RingDetail({ ring }: { ring: FairyRing }): ReactNode {
  const { navigateToTool } = useToolHost();
  const styles = useStyles();
  const isTallScreen = useIsTallScreen();
  const { code, name, point } = ring;

  return (
    <Screen>
      <View style={styles.panes}>
        <ScrollBody style={styles.textPane}>
          <RingSummary ring={ring} />
          {point && isTallScreen && <MapPreview markers={[{ point }]} style={styles.inlineMap} />}
          {point ? (
            <Button
              icon={mapIcon}
              label="Show on map"
              onPress={() => navigateToTool(getMapRoute(point, `${code} · ${name}`))}
            />
          ) : (
            <Text>This ring has no fixed place on the map.</Text>
          )}
          <Text variant="small" color="textMuted">
            {NETWORK_REQUIREMENTS_TEXT}
          </Text>
        </ScrollBody>
        {point && !isTallScreen && <MapPreview markers={[{ point }]} style={styles.sideMap} />}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isCompact, gutter }) => ({
  code: { letterSpacing: 6 },
  favouriteButton: { marginRight: -SPACING.sm },
  panes: { flex: 1, flexDirection: 'row' },
  textPane: { flex: 1 },
  inlineMap: { height: 240 },
  sideMap: isCompact
    ? { width: '40%', borderRadius: 0 }
    : { width: '46%', marginTop: SPACING.xs, marginRight: gutter, marginBottom: gutter },
}));

import mapIcon from '@iconify-icons/lucide/map';
import type { ReactNode } from 'react';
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
import { useTheme } from '../../ui/theme';
import { describeRequirements, describeTags, NETWORK_REQUIREMENTS_TEXT } from './ringText';
import { useFavouriteRing } from './useFavouriteRing';

export function RingDetail({ ring }: { ring: FairyRing }): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const isTallScreen = useIsTallScreen();
  const favouriteAction = useFavouriteRing(ring.code);
  const { code, name, point } = ring;
  const tagsText = describeTags(ring);
  const requirementsText = describeRequirements(ring);
  const mapPreview = point && !isCompact && (
    <MapPreview markers={[{ point }]} style={{ height: 240 }} />
  );

  return (
    <Screen>
      <ScrollBody>
        <Card>
          <Row style={{ alignItems: 'flex-start' }}>
            <Fill>
              <Text variant="display" color="accent" style={{ letterSpacing: 6 }}>
                {code}
              </Text>
              <Text role="heading" variant="title">
                {name}
              </Text>
              {tagsText !== '' && <Text>{tagsText}</Text>}
              {requirementsText !== '' && <Text color="textMuted">{requirementsText}</Text>}
            </Fill>
            <IconButton {...favouriteAction} />
          </Row>
        </Card>
        {point ? (
          <>
            {isTallScreen && mapPreview}
            <Button
              icon={mapIcon}
              label="Show on map"
              onPress={() => navigateToTool(getMapRoute(point, `${code} · ${name}`))}
            />
            {!isTallScreen && mapPreview}
          </>
        ) : (
          <Text>This ring has no fixed place on the map.</Text>
        )}
        <Text variant="small" color="textMuted">
          {NETWORK_REQUIREMENTS_TEXT}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

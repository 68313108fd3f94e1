import blendIcon from '@iconify-icons/lucide/blend';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MAX_OVERLAY_OPACITY,
  MIN_OVERLAY_OPACITY,
  settingsDocument,
} from '../../features/settings/settings';
import { useDocument } from '../../features/storage/storageHooks';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const OPACITY_STEP = 5;

export function OpacitySetting(): ReactNode {
  const [{ overlayOpacity }, updateSettings] = useDocument(settingsDocument);
  return (
    <View>
      <ListRow
        title="Overlay opacity"
        subtitle="Text stays solid while the game shows through"
        lineCount={0}
        leading={<Icon icon={blendIcon} />}
        trailing={
          <Text variant="strong" color="accent">
            {overlayOpacity}%
          </Text>
        }
      />
      <View style={{ paddingHorizontal: SPACING.md, marginTop: -SPACING.sm }}>
        <Slider
          label="Overlay opacity"
          value={overlayOpacity}
          min={MIN_OVERLAY_OPACITY}
          max={MAX_OVERLAY_OPACITY}
          step={OPACITY_STEP}
          onChange={(value) => updateSettings({ overlayOpacity: value })}
        />
      </View>
    </View>
  );
}

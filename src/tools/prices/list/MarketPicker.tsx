import globeIcon from '@iconify-icons/lucide/globe';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { marketChoiceDocument } from '../../../features/market/marketData';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolHost } from '../../../host/ToolHost';
import { IconButton } from '../../../ui/IconButton';
import { Picker } from '../../../ui/Picker';
import { MARKET_OPTIONS } from '../markets';

const LABEL = 'Market';

export function MarketPicker(): ReactNode {
  const [{ marketId }, updateChoice] = useDocument(marketChoiceDocument);
  return (
    <Picker
      label={LABEL}
      options={MARKET_OPTIONS}
      selectedValue={marketId}
      onSelect={(value) => updateChoice({ marketId: value })}
    />
  );
}

/** The picker of a window, where it fits inside the search field. */
export function MarketButton(): ReactNode {
  const { requestChoice } = useToolHost();
  const [{ marketId }, updateChoice] = useDocument(marketChoiceDocument);

  async function chooseMarket(): Promise<void> {
    const request = { title: LABEL, options: MARKET_OPTIONS, selectedValue: marketId };
    const value = await requestChoice(request);
    if (value !== null) updateChoice({ marketId: value });
  }

  return (
    <IconButton
      icon={globeIcon}
      label={LABEL}
      color={marketId === 'main' ? 'textMuted' : 'accent'}
      onPress={() => void chooseMarket()}
      style={styles.button}
    />
  );
}

// The negative margin offsets the border of the search field, so that the field keeps its height.
const styles = StyleSheet.create({ button: { marginVertical: -1 } });

import globeIcon from '@iconify-icons/lucide/globe';
import type { ReactNode } from 'react';
import { marketChoiceDocument } from '../../../features/market/marketData';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolHost } from '../../../host/ToolHost';
import { IconButton } from '../../../ui/IconButton';
import { Picker } from '../../../ui/Picker';
import { MARKET_OPTIONS } from '../../../features/market/markets';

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

/** The picker for a window and for large text, which leave room for an icon only. */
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
    />
  );
}

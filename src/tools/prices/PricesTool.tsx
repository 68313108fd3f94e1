import type { ReactNode } from 'react';
import type { ToolProps } from '../../host/toolRoutes';
import { ItemScreen } from './item/ItemScreen';
import { PriceListScreen } from './list/PriceListScreen';

export function PricesTool({ params }: ToolProps<'prices'>): ReactNode {
  return params.itemId === undefined ? <PriceListScreen /> : <ItemScreen itemId={params.itemId} />;
}

import { formatNumber } from '../../game/quantity';

/** An item that a quest or a diary task needs or gives. */
export interface ListedItem {
  name: string;
  itemId?: number;
  /** Absent for one, or for an unspecified amount. */
  quantity?: number;
  note?: string;
}

export function formatItem({ name, quantity = 1 }: ListedItem): string {
  return quantity > 1 ? `${formatNumber(quantity)} × ${name}` : name;
}

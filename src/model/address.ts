import { UNIVERSE_SIZE } from './limits';

export interface Address {
  universe: number;
  address: number;
}

/** A slot counts channels from 0 across all universes: 1/1 is slot 0, and 2/1 is slot 512. */
export const slotOf = (universe: number, address: number): number => (universe - 1) * UNIVERSE_SIZE + address - 1;

export const universeOf = (slot: number): number => Math.floor(slot / UNIVERSE_SIZE) + 1;

export const addressOf = (slot: number): Address => ({
  universe: universeOf(slot),
  address: (slot % UNIVERSE_SIZE) + 1,
});

/** As consoles write it: "2/449". */
export function formatSlot(slot: number): string {
  const { universe, address } = addressOf(slot);
  return `${universe}/${address}`;
}

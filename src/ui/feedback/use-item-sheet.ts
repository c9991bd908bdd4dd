import { useState } from 'react';

type ItemSheet<Item> = {
  /** Stays set after closing, so that the sheet keeps its text while it slides out. */
  item: Item | null;
  isOpen: boolean;
  open: (item: Item) => void;
  close: () => void;
};

/** The state of one sheet that opens for any item of a list. */
export function useItemSheet<Item>(): ItemSheet<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(selectedItem: Item): void {
    setItem(selectedItem);
    setIsOpen(true);
  }

  return { item, isOpen, open: openSheet, close: () => setIsOpen(false) };
}

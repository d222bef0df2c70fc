import { useState } from 'react';

/** The item of a row's sheet. It outlives the closing, for the confirmation that may follow. */
export function useSheetSelection<Item>() {
  const [item, setItem] = useState<Item>();
  const [visible, setVisible] = useState(false);

  function select(selectedItem: Item) {
    setItem(selectedItem);
    setVisible(true);
  }

  return { item, select, sheetProps: { visible, onClose: () => setVisible(false) } };
}

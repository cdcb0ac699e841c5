import { type ReactNode, useState } from 'react';

import { ListRow, type ListRowProps } from '../ListRow';

interface Props extends Omit<ListRowProps, 'onPress'> {
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A list row that opens a sheet. */
export function SheetRow({ renderSheet, ...props }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...props} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

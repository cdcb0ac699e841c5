import { Children, Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={{ gap: 0, paddingVertical: 0 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

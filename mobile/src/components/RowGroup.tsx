import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a hairline between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

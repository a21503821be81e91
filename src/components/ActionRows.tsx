import type { ReactElement } from 'react';

import { Row, RowGroup, type RowProps } from './Row';

type RowAction = Pick<RowProps, 'icon' | 'tone' | 'title' | 'subtitle' | 'onPress'>;

/** A menu of actions, in a sheet or on a screen. Each `title` is unique. */
export function ActionRows({ actions }: { actions: readonly RowAction[] }): ReactElement {
  return (
    <RowGroup>
      {actions.map((action) => (
        <Row key={action.title} {...action} />
      ))}
    </RowGroup>
  );
}

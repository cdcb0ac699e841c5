import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch } from './Switch';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: Props): ReactNode {
  return (
    <ListRow
      {...props}
      trailing={<Switch label={props.title} value={value} onChange={onChange} />}
    />
  );
}

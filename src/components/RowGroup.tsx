import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  /** Content above the first row, with no divider, such as a `Notice`. */
  header?: ReactNode;
  /** Each direct child is one row. */
  children: ReactNode;
  className?: string;
}

export function RowGroup({ header, children, className }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card hasPadding={false} className={className}>
      {header ? <View className="px-3 pb-1 pt-3">{header}</View> : null}
      <View className="px-card">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

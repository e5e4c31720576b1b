import type { ReactElement } from 'react';

import { Text } from '../../components/Text';

interface TaskTitleProps {
  title: string;
  isChecked: boolean;
}

/** The title of a row, struck through while `isChecked`. */
export function TaskTitle({ title, isChecked }: TaskTitleProps): ReactElement {
  return (
    <Text
      variant="row"
      color={isChecked ? 'textSecondary' : 'textPrimary'}
      numberOfLines={3}
      className={isChecked ? 'line-through' : 'no-underline'}
    >
      {title}
    </Text>
  );
}

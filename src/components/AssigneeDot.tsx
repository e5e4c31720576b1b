import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EITHER, type AssigneeRole } from '../domain/members/assignee';

interface AssigneeDotProps {
  assignee: AssigneeRole;
}

/** A dot in the assignee's color. The Either dot is half of each member's color. */
export function AssigneeDot({ assignee }: AssigneeDotProps): ReactElement {
  const isEither = assignee === EITHER;
  return (
    <View aria-hidden className="size-3.5 flex-row gap-[1.5px] overflow-hidden rounded-full">
      {(isEither || assignee === 'me') && <View className="flex-1 bg-me" />}
      {(isEither || assignee === 'partner') && <View className="flex-1 bg-partner" />}
    </View>
  );
}

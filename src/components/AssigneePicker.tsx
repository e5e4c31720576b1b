import type { ReactElement } from 'react';

import { EITHER, type AssigneeRole } from '../domain/members/assignee';
import { AssigneeDot } from './AssigneeDot';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';

interface AssigneePickerProps {
  value: AssigneeRole;
  /** Null on a solo list, which has no partner option. */
  partnerName: string | null;
  onChange: (assignee: AssigneeRole) => void;
}

function createOption(value: AssigneeRole, label: string): SegmentOption<AssigneeRole> {
  return { value, label, leading: <AssigneeDot assignee={value} /> };
}

export function AssigneePicker({
  value,
  partnerName,
  onChange,
}: AssigneePickerProps): ReactElement {
  const partnerOptions = partnerName === null ? [] : [createOption('partner', partnerName)];
  const options = [createOption('me', 'Me'), ...partnerOptions, createOption(EITHER, 'Either')];
  return (
    <SegmentedControl
      accessibilityLabel="Who does it"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

import { assigneeRoleSchema, type AssigneeRole } from '../../domain/members/assignee';
import type { TaskSections } from '../../store/taskSelectors';

// An item of the List is a key: an AssigneeRole for a section heading, or else a task id.

const SECTION_KEYS = assigneeRoleSchema.options;

export function isSectionKey(key: string): key is AssigneeRole {
  return SECTION_KEYS.some((sectionKey) => sectionKey === key);
}

/** Returns the heading and the task ids of each non-empty section. The filter hides Theirs. */
export function getItemKeys(sections: TaskSections, isFiltered: boolean): string[] {
  return SECTION_KEYS.filter((role) => sections[role].length > 0)
    .filter((role) => !isFiltered || role !== 'partner')
    .flatMap((role) => [role, ...sections[role].map((task) => task.id)]);
}

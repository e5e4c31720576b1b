rules_version = '2';

// Only a document's owner writes it, and a task's owners are the members of its list. The Cloud
// Functions bypass these rules. A path without a `match` (invites, email codes, rate limits,
// delivery records) is closed to every client.
//
// The fields repeat the schemas in src/domain, and the task changes repeat src/domain/reducer.
// Reading a missing field is an error, which denies the request.
//
// Firestore evaluates at most 1,000 expressions for a task and its event together.
// tests/rules/expressionBudget.test.ts holds them to 750.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // `size()` counts UTF-16 code units, like the limits in src/domain/limits.ts.
    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    // `YYYY-MM-DD`. One alternative a line: days 1 to 28, days 29 to 31, and February 29.
    function isDate(value) {
      return value.matches(
        '\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])'
        + '|\\d{4}-((0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)'
        + '|(\\d\\d(0[48]|[2468][048]|[13579][26])|([02468][048]|[13579][26])00)-02-29'
      );
    }

    match /members/{memberId} {
      // This does not read `resource`, so a user can see that their own document is missing.
      allow get: if isUser(memberId);
      allow read: if request.auth != null && resource.data.listId == getCallerListId();
      allow update: if isUser(memberId) && isValidProfileChange(request.resource.data);

      function getCallerListId() {
        return get(/databases/$(database)/documents/members/$(request.auth.uid)).data.listId;
      }

      function isValidProfileChange(member) {
        return member.diff(resource.data).affectedKeys()
            .hasOnly(['displayName', 'pushSubscriptionId', 'pushPlatform', 'hasWidget', 'notify'])
          && isText(member.displayName, 30)
          && (member.pushSubscriptionId == null || isText(member.pushSubscriptionId, 4096))
          && member.pushPlatform in [null, 'android', 'ios']
          && member.hasWidget is bool
          && member.notify.keys().hasOnly(['isEnabled', 'added', 'assigned', 'completed'])
          && member.notify.isEnabled is bool
          && member.notify.added is bool
          && member.notify.assigned is bool
          && member.notify.completed is bool;
      }
    }

    match /lists/{listId} {
      allow get: if request.auth != null && request.auth.uid in resource.data.memberIds;

      match /tasks/{taskId} {
        allow read: if isMember();
        allow create, update: if isMember() && isValidTaskWrite(taskId, request.resource.data);
      }

      match /events/{eventId} {
        allow read: if isMember();
        allow create: if isMember() && isValidEvent(eventId, request.resource.data);
      }

      function getMemberIds() {
        return get(/databases/$(database)/documents/lists/$(listId)).data.memberIds;
      }

      function isMember() {
        return request.auth != null && request.auth.uid in getMemberIds();
      }

      function getEventPath(eventId) {
        return /databases/$(database)/documents/lists/$(listId)/events/$(eventId);
      }

      // A task and its event are written together, and each one's rule requires the other.
      // `isValidTaskWrite` checks the event's `kind` and completion fields against the change.

      function isValidEvent(eventId, event) {
        let task = getAfter(
          /databases/$(database)/documents/lists/$(listId)/tasks/$(event.taskId)
        ).data;
        return event.keys().hasOnly([
            'id', 'listId', 'taskId', 'actor', 'kind', 'at', 'title', 'assignee', 'cancelsEventId',
            'reinstatesEventId', 'previous', 'superseded', 'isImported', 'syncedAt'
          ])
          && hasFields(event, {
            'id': eventId,
            'listId': listId,
            'actor': request.auth.uid,
            'title': task.title,
            'assignee': task.assignee,
            'isImported': false,
            'syncedAt': request.time
          })
          // Number.MAX_SAFE_INTEGER. Every time in a task is a copy of some event's `at`.
          && isInteger(event.at, 0, 9007199254740991)
          && task.lastEventId == eventId
          && task.syncedAt == request.time;
      }

      function isValidTaskWrite(taskId, task) {
        let eventPath = getEventPath(task.lastEventId);
        let event = getAfter(eventPath).data;
        return !exists(eventPath)
          && event.taskId == taskId
          && task.syncedAt == request.time
          && isAssignable(task.assignee)
          && hasValidStatus(task)
          && (task.repeatMode == 'none' ? hasNoSchedule(task) : hasValidOccurrence(task))
          && (event.kind in ['completed', 'uncompleted'] || hasNoCompletionData(event))
          && (resource == null
            ? isValidAdd(task, event)
            : isValidUpdate(resource.data, task, event));
      }

      // What holds for every task.

      function isAssignable(assignee) {
        return assignee == 'either' || assignee in getMemberIds();
      }

      function hasValidStatus(task) {
        let isDone = task.repeatMode == 'none' && task.completionId != null;
        let completionStatus = isDone ? 'done' : 'open';
        return task.status == (task.deletedAt == null ? completionStatus : 'deleted')
          && task.completedBy == (isDone ? task.lastDoneBy : null)
          && task.completedAt == (isDone ? task.lastDoneAt : null);
      }

      function hasNoSchedule(task) {
        return hasFields(task, {
          'repeatUnit': null,
          'repeatInterval': null,
          'repeatWeekdays': null,
          'repeatMonthDay': null,
          'repeatAnchorDate': null,
          'nextDueAt': null,
          'postponedUntil': null,
          'skippedOccurrenceDate': null,
          'isAlternating': false
        });
      }

      function hasValidOccurrence(task) {
        return isDate(task.nextDueAt)
          && (task.postponedUntil == null || isDate(task.postponedUntil))
          && (task.skippedOccurrenceDate == null || isDate(task.skippedOccurrenceDate))
          && task.isAlternating is bool;
      }

      // What only an add or an edit can write, so no other kind of event checks it.

      function hasValidContent(task) {
        return isText(task.title, 200)
          && (task.notes == null || isText(task.notes, 2000))
          && (task.repeatMode == 'none' || hasValidRepeatRule(task));
      }

      function hasValidRepeatRule(task) {
        return task.repeatMode in ['calendar', 'afterDone']
          && task.repeatUnit in ['day', 'week', 'month']
          && isInteger(task.repeatInterval, 1, 99)
          && (task.repeatWeekdays == null || isWeekdayList(task.repeatWeekdays))
          && (task.repeatMonthDay == null || isInteger(task.repeatMonthDay, 1, 31))
          && isDate(task.repeatAnchorDate);
      }

      function isWeekdayList(value) {
        return value.hasOnly([0, 1, 2, 3, 4, 5, 6]) && isInteger(value.size(), 1, 7);
      }

      // What each kind of event does to its task.

      function hasNoCompletionData(event) {
        return hasFields(event, {
          'cancelsEventId': null, 'reinstatesEventId': null, 'previous': null, 'superseded': null
        });
      }

      function isValidAdd(task, event) {
        return event.kind == 'added'
          // The field count of `taskSchema`. Each of those fields is read, so no other one fits.
          && task.size() == 30
          && hasValidContent(task)
          && hasNoCompletion(task)
          && hasFields(task, {
            'id': event.taskId,
            'listId': listId,
            'createdBy': request.auth.uid,
            'createdAt': event.at,
            'updatedAt': event.at,
            'deletedAt': null,
            'version': 1,
            'fieldUpdatedAt': {
              'title': 0, 'notes': 0, 'assignee': 0, 'repeat': 0, 'isAlternating': 0,
              'postponedUntil': 0, 'deletion': 0, 'uncompletion': 0
            }
          });
      }

      function isValidUpdate(before, task, event) {
        // `keys` has the changed fields, less those that any kind of event can change.
        let keys = task.diff(before).affectedKeys().difference([
          'version', 'lastEventId', 'syncedAt', 'updatedAt', 'fieldUpdatedAt',
          'status', 'completedBy', 'completedAt', 'assignee', 'isAlternating'
        ].toSet());
        let kind = event.kind;
        return task.version == before.version + 1
          && hasValidUpdateTimes(before, task, event)
          && isValidAssigneeChange(before, task, kind)
          && (
            kind in ['edited', 'assigned'] && isValidEdit(keys, before, task)
            || kind == 'completed' && isValidComplete(keys, before, task, event)
            || kind == 'uncompleted' && isValidUncomplete(keys, before, task, event)
            || kind == 'deleted' && keys.hasOnly(['deletedAt']) && task.deletedAt == event.at
            || kind == 'restored' && keys == ['deletedAt'].toSet() && task.deletedAt == null
            || kind == 'skipped' && isValidSkip(keys, before, task)
            || kind == 'unskipped' && isValidSkip(keys, task, before)
            || kind == 'postponed' && keys.hasOnly(['postponedUntil'])
          );
      }

      function hasValidUpdateTimes(before, task, event) {
        let times = task.fieldUpdatedAt;
        return task.updatedAt in [before.updatedAt, event.at]
          && times.keys().toSet() == before.fieldUpdatedAt.keys().toSet()
          && times.values().hasOnly(before.fieldUpdatedAt.values().concat([event.at]));
      }

      // The assignee changes without `assigned` only when a turn passes or the assignee has left.
      function isValidAssigneeChange(before, task, kind) {
        return task.assignee == before.assignee
          ? kind != 'assigned'
          : kind == 'assigned'
            || before.isAlternating && kind in ['completed', 'uncompleted']
            || task.assignee == 'either' && !isAssignable(before.assignee);
      }

      // A one-off task with a completion is done, so removing the repeat rule must also remove the
      // last occurrence's completion. It could be the partner's.
      function isValidEdit(keys, before, task) {
        let isRepeatRemoved = before.repeatMode != 'none' && task.repeatMode == 'none';
        return keys.hasOnly([
            'title', 'notes', 'repeatMode', 'repeatUnit', 'repeatInterval', 'repeatWeekdays',
            'repeatMonthDay', 'repeatAnchorDate',
            'nextDueAt', 'postponedUntil', 'skippedOccurrenceDate',
            'completionId', 'completedOccurrenceDate', 'lastDoneBy', 'lastDoneAt'
          ])
          && hasValidContent(task)
          && (isRepeatRemoved ? hasNoCompletion(task) : hasSameCompletion(task, before));
      }

      function isValidSkip(keys, unskippedTask, skippedTask) {
        return keys.hasOnly(['nextDueAt', 'postponedUntil', 'skippedOccurrenceDate'])
          && skippedTask.skippedOccurrenceDate == unskippedTask.nextDueAt;
      }

      // An uncomplete restores `previous` or `superseded`, so both must be true copies.
      function isValidComplete(keys, before, task, event) {
        return keys.hasOnly([
            'nextDueAt', 'postponedUntil', 'skippedOccurrenceDate', 'deletedAt',
            'completionId', 'completedOccurrenceDate', 'lastDoneBy', 'lastDoneAt'
          ])
          && task.completionId == event.id
          && task.lastDoneBy == request.auth.uid
          && task.lastDoneAt == event.at
          && (task.repeatMode == 'none'
            ? task.completedOccurrenceDate == null
            : isDate(task.completedOccurrenceDate))
          && task.deletedAt in [null, before.deletedAt]
          && event.reinstatesEventId == null
          && (event.cancelsEventId == null
            ? isFirstCompletion(before, event)
            : isEarlierCompletion(before, event));
      }

      function isFirstCompletion(before, event) {
        return event.previous == getSnapshot(before) && event.superseded == null;
      }

      function isEarlierCompletion(before, event) {
        return event.cancelsEventId == before.completionId
          && event.at < before.lastDoneAt
          && event.previous == get(getEventPath(before.completionId)).data.previous
          && event.superseded == getSnapshot(before);
      }

      function isValidUncomplete(keys, before, task, event) {
        let completion = get(getEventPath(before.completionId)).data;
        let snapshot = completion[event.reinstatesEventId == null ? 'previous' : 'superseded'];
        return keys.hasOnly([
            'nextDueAt', 'postponedUntil', 'skippedOccurrenceDate',
            'completionId', 'completedOccurrenceDate', 'lastDoneBy', 'lastDoneAt'
          ])
          && event.cancelsEventId == before.completionId
          && event.reinstatesEventId in [null, snapshot.completionId]
          && event.previous == null
          && event.superseded == null
          && hasSameCompletion(task, snapshot);
      }

      function getSnapshot(task) {
        return {
          'assignee': task.assignee,
          'nextDueAt': task.nextDueAt,
          'postponedUntil': task.postponedUntil,
          'completionId': task.completionId,
          'completedOccurrenceDate': task.completedOccurrenceDate,
          'lastDoneBy': task.lastDoneBy,
          'lastDoneAt': task.lastDoneAt
        };
      }

      function hasSameCompletion(task, source) {
        return task.diff(source).unchangedKeys()
          .hasAll(['completionId', 'completedOccurrenceDate', 'lastDoneBy', 'lastDoneAt']);
      }

      function hasNoCompletion(task) {
        return hasFields(task, {
          'completionId': null, 'completedOccurrenceDate': null,
          'lastDoneBy': null, 'lastDoneAt': null
        });
      }

      function hasFields(data, expectedFields) {
        return data.diff(expectedFields).unchangedKeys().size() == expectedFields.size();
      }
    }
  }
}

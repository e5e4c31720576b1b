import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { TextInputBase } from '../../components/TextInputBase';
import { Touchable } from '../../components/Touchable';
import { getRepeatEdits, type TaskEdits, type TaskForm } from '../../domain/forms/taskForm';
import { describeRepeatRule, formatRepeatRule } from '../../domain/repeat/repeatLabel';

interface TextCardProps {
  form: TaskForm;
  titleError: string | undefined;
  notesError: string | undefined;
  titleRef: Ref<TextInput>;
  notesRef: Ref<TextInput>;
  onChange: (values: TaskEdits) => void;
}

/** The title and the notes. Both grow with their text, so the screen can scroll to the caret. */
export function TextCard({
  form,
  titleError,
  notesError,
  titleRef,
  notesRef,
  onChange,
}: TextCardProps): ReactElement {
  const { phrase } = form;
  return (
    <Card hasPadding={false} className="px-card">
      <TextInputBase
        ref={titleRef}
        accessibilityLabel="Title"
        placeholder="Title"
        variant="heading"
        value={form.title}
        onChangeText={(title) => onChange({ title })}
        onSubmitEditing={() => onChange(getRepeatEdits(form, form.repeat))}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        multiline
        scrollEnabled={false}
        className="pb-3 pt-card"
      />
      <InlineError message={titleError} className="pb-3" />
      {phrase && (
        <Touchable
          accessibilityLabel={`Repeats: ${describeRepeatRule(phrase.repeat)}. Keep as text`}
          onPress={() => onChange({ literalRepeat: phrase.repeat })}
          className="-mt-2 min-h-touchTarget flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 pb-1"
        >
          <Badge icon="repeat" size="large" label={formatRepeatRule(phrase.repeat)} />
          <Text variant="secondary" weight="bold" color="accent">
            Keep as text
          </Text>
        </Touchable>
      )}
      <Divider />
      <TextInputBase
        ref={notesRef}
        accessibilityLabel="Notes"
        placeholder="Add notes"
        value={form.notes}
        onChangeText={(notes) => onChange({ notes })}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        className="min-h-16 pb-card pt-3"
      />
      <InlineError message={notesError} className="pb-card" />
    </Card>
  );
}

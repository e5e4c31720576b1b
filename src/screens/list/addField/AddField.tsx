import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, Platform, View, type TextInput } from 'react-native';

import { AssigneePicker } from '../../../components/AssigneePicker';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { TextInputBase } from '../../../components/TextInputBase';
import { useInputFocus } from '../../../components/useInputFocus';
import { parseRepeatPhrase } from '../../../domain/repeatPhrase';
import { usePartnerName } from '../../../hooks/useMembers';
import { useTheme } from '../../../theme/useTheme';
import { PasteSheet } from './PasteSheet';
import { RepeatPreview } from './RepeatPreview';
import { useAddField, type AddedTasks } from './useAddField';

export interface AddFieldHandle {
  /** Focuses the field, and fills it with `text` unless something is already typed. */
  startDraft(text: string): void;
}

interface AddFieldProps {
  onType: () => void;
  onAdd: (added: AddedTasks) => void;
  ref: Ref<AddFieldHandle>;
}

/** Owns the typed text, so that a keystroke renders nothing outside the field. */
export function AddField({ onType, onAdd, ref }: AddFieldProps): ReactElement {
  const { shadows } = useTheme();
  const partnerName = usePartnerName();
  const field = useAddField(onAdd);
  const inputRef = useRef<TextInput>(null);
  const suggestedTextRef = useRef('');
  const { isFocused, focusHandlers } = useInputFocus({});
  const hasText = field.text.trim() !== '';
  const repeat = field.entries.length === 1 ? parseRepeatPhrase(field.text).repeat : null;

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function typeText(text: string): void {
    onType();
    field.changeText(text);
  }

  useEffect(() => {
    // Android's back button hides the keyboard but keeps the focus, and `focus` then does nothing.
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    startDraft(text) {
      if (!hasText || field.text === suggestedTextRef.current) field.changeText(text);
      suggestedTextRef.current = text;
      focusInput();
    },
  }));

  return (
    <View className="gap-1.5 rounded-row bg-surface p-1.5" style={shadows.floating}>
      <View className="flex-row items-end">
        <View className="flex-1">
          {repeat && (
            <RepeatPreview
              repeat={repeat}
              isPlainText={field.isPlainText}
              onToggle={field.togglePlainText}
            />
          )}
          <TextInputBase
            {...focusHandlers}
            ref={inputRef}
            accessibilityLabel="Add a task"
            placeholder="Add a task"
            value={field.text}
            onChangeText={typeText}
            onSubmitEditing={field.submitDraft}
            // A single-line input would join the lines of a pasted list.
            multiline
            submitBehavior="submit"
            enterKeyHint="done"
            hitSlop={8}
            className="my-1.5 max-h-[115px] min-h-8 px-3 py-[5px]"
          />
        </View>
        <IconButton
          variant="primary"
          icon={hasText ? 'arrow-upward' : 'add'}
          accessibilityLabel="Add task"
          isDisabled={field.error !== null}
          onPress={hasText ? field.submitDraft : focusInput}
        />
      </View>
      <InlineError message={field.error} className="px-3 pb-1" />
      {(isFocused || hasText) && (
        <AssigneePicker
          value={field.assignee}
          partnerName={partnerName}
          onChange={field.setAssignee}
        />
      )}
      <PasteSheet
        isVisible={field.isConfirming}
        entries={field.entries}
        assignee={field.assignee}
        onConfirm={field.addEntries}
        onClose={field.cancelConfirmation}
      />
    </View>
  );
}

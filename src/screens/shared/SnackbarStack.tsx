import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Snackbar } from '../../components/Snackbar';
import { useFeedback, useFeedbackState } from '../../hooks/useApp';
import type { SnackbarEntry } from '../../store/feedbackStore';

function DismissibleSnackbar({ entry }: { entry: SnackbarEntry }): ReactElement {
  const feedback = useFeedback();
  const { id, text, action, durationMs } = entry;

  function dismissSnackbar(): void {
    feedback.dismissSnackbar(id);
  }

  function runAction(): void {
    dismissSnackbar();
    action?.onPress();
  }

  return (
    <Snackbar
      message={text}
      action={action && { label: action.label, onPress: runAction }}
      onDismiss={durationMs === null ? dismissSnackbar : undefined}
      durationMs={durationMs}
    />
  );
}

interface SnackbarStackProps {
  /** Limits the stack to one kind of snackbar. */
  kind?: SnackbarEntry['kind'];
}

/** The current snackbars. Only the focused screen draws them. */
export function SnackbarStack({ kind }: SnackbarStackProps): ReactElement | null {
  const entries = useFeedbackState((state) => state.snackbars);
  const snackbars = entries.filter((entry) => kind === undefined || entry.kind === kind);
  const isFocused = useIsFocused();
  if (!isFocused || snackbars.length === 0) return null;
  return (
    <View className="gap-rowGap">
      {snackbars.map((entry) => (
        <DismissibleSnackbar key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { DAY_MS } from '../../../domain/time';
import {
  useClient,
  useFeedback,
  useListState,
  usePreferences,
  useServices,
} from '../../../hooks/useApp';
import { usePartnerName } from '../../../hooks/useMembers';
import type { Session } from '../../../store/session';
import { updateSession } from '../../../store/sessionTransitions';
import { useNotificationPrompt } from '../useNotificationPrompt';
import { PromptCard } from './PromptCard';

const PARTNER_CHANGE_CONTENT = {
  joined: {
    icon: 'people',
    getTitle: (name: string): string => `You’re sharing with ${name}`,
    message: 'Swipe a task left to say who does it.',
  },
  left: {
    icon: 'person-remove',
    getTitle: (name: string): string => `${name} left the list`,
    message: 'You keep everything. Their tasks are now in Either.',
  },
} as const;

function PartnerChangeCard({
  kind,
  displayName,
}: NonNullable<Session['partnerChange']>): ReactElement {
  const { listStore } = useClient();
  const feedback = useFeedback();
  const { icon, getTitle, message } = PARTNER_CHANGE_CONTENT[kind];
  const title = getTitle(displayName);
  useEffect(() => feedback.announceText(title), [feedback, title]);
  return (
    <PromptCard
      icon={icon}
      title={title}
      message={message}
      dismissLabel="Dismiss notice"
      onDismiss={() => listStore.setState((state) => updateSession(state, { partnerChange: null }))}
    />
  );
}

/** Returns whether the account is unsaved and the two members paired at least a day ago. */
function isSaveSuggestionDue({ member, partner, account }: Session, nowMs: number): boolean {
  if (member === null || partner === null || account !== null) return false;
  return nowMs - Math.max(member.joinedAt, partner.joinedAt) >= DAY_MS;
}

function SaveSuggestion(): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { preferencesStore } = useClient();
  const isDue = useListState((state) => isSaveSuggestionDue(state.session, clock.getNowMs()));
  const { hasDismissedSaveSuggestion } = usePreferences();
  if (!isDue || hasDismissedSaveSuggestion) return null;

  function dismissSuggestion(): void {
    preferencesStore.setState({ hasDismissedSaveSuggestion: true });
  }

  function openAccount(): void {
    dismissSuggestion();
    navigation.navigate('Account', { intent: 'save' });
  }

  return (
    <PromptCard
      icon="cloud-done"
      title="Keep your list safe"
      message="Save your account to get this list back on a new phone."
      action={{ label: 'Save account', onPress: openAccount }}
      dismissLabel="Not now"
      onDismiss={dismissSuggestion}
    />
  );
}

/** Shows at most one card, the most urgent first. */
export function ListPrompt(): ReactElement {
  const partnerChange = useListState((state) => state.session.partnerChange);
  const partnerName = usePartnerName();
  const notificationPrompt = useNotificationPrompt();
  if (partnerChange) return <PartnerChangeCard {...partnerChange} />;
  if (!notificationPrompt.isVisible) return <SaveSuggestion />;
  return (
    <PromptCard
      icon="notifications-none"
      title="Know what’s changed"
      message={`Get a notification when ${partnerName} adds, hands over or finishes a task.`}
      action={{ label: 'Turn on notifications', onPress: notificationPrompt.accept }}
      dismissLabel="Not now"
      onDismiss={notificationPrompt.decline}
    />
  );
}

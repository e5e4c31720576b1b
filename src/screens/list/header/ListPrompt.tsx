import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DAY_MS } from '../../../domain/dates/time';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useClient, useListState, usePreferences, useServices } from '../../../hooks/useApp';
import { usePartnerName } from '../../../hooks/useMembers';
import type { Session } from '../../../store/session';
import { selectIsAccountSaved } from '../../../store/sessionSelectors';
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
  const { icon, getTitle, message } = PARTNER_CHANGE_CONTENT[kind];
  const title = getTitle(displayName);
  useAnnouncement(title);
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

function useIsPairedForADay(): boolean {
  const { clock } = useServices();
  return useListState(({ session: { member, partner } }) => {
    if (member === null || partner === null) return false;
    return clock.getNowMs() - Math.max(member.joinedAt, partner.joinedAt) >= DAY_MS;
  });
}

function SaveSuggestion(): ReactElement | null {
  const navigation = useNavigation();
  const { preferencesStore } = useClient();
  const isSaved = useListState(selectIsAccountSaved);
  const { hasDismissedSaveSuggestion } = usePreferences();
  if (isSaved || hasDismissedSaveSuggestion) return null;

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

/** A change of partner, and at most one request: for notifications first, then to save. */
export function ListPrompt(): ReactElement {
  const partnerChange = useListState((state) => state.session.partnerChange);
  const partnerName = usePartnerName();
  const isPairedForADay = useIsPairedForADay();
  const notificationPrompt = useNotificationPrompt();
  return (
    <>
      {partnerChange && !isPairedForADay && <PartnerChangeCard {...partnerChange} />}
      {notificationPrompt.isVisible && (
        <PromptCard
          icon="notifications-none"
          title="Know what’s changed"
          message={`Get a notification when ${partnerName} adds, hands over or finishes a task.`}
          action={{ label: 'Turn on notifications', onPress: notificationPrompt.acceptPrompt }}
          dismissLabel="Not now"
          onDismiss={notificationPrompt.declinePrompt}
        />
      )}
      {isPairedForADay && !notificationPrompt.isVisible && <SaveSuggestion />}
    </>
  );
}

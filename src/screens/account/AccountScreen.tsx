import { useState, type ReactElement } from 'react';

import { StackScreen } from '../../components/StackScreen';
import { useFeedback, useListState } from '../../hooks/useApp';
import type { StackRouteProps } from '../../navigation/routes';
import { selectHasLostCredentials } from '../../store/syncSelectors';
import { SavedAccount } from './SavedAccount';
import { DeleteAccountSheet, NewListSheet, SignOutSheet } from './SessionSheets';
import { SignInFlow } from './SignInFlow';

type SheetName = 'signOut' | 'deleteAccount' | 'newList';

export function AccountScreen({ navigation, route }: StackRouteProps<'Account'>): ReactElement {
  const feedback = useFeedback();
  const account = useListState((state) =>
    selectHasLostCredentials(state) ? null : state.session.account,
  );
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setSheetName(null);
  }

  function returnToList(message: string): void {
    closeSheet();
    feedback.showMessage(message);
    // A slow request can finish after the user has moved on.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'List' });
  }

  const sheetProps = { onClose: closeSheet, onFinish: returnToList };
  return (
    <StackScreen title="Account" onBack={navigation.goBack}>
      {account ? (
        <SavedAccount
          account={account}
          onSignOut={() => setSheetName('signOut')}
          onDeleteAccount={() => setSheetName('deleteAccount')}
        />
      ) : (
        <SignInFlow
          initialIntent={route.params?.intent === 'signIn' ? 'signIn' : 'save'}
          onSignedIn={() => returnToList('Signed in')}
          onStartNewList={() => setSheetName('newList')}
          onDeleteAccount={() => setSheetName('deleteAccount')}
        />
      )}
      <SignOutSheet isVisible={sheetName === 'signOut'} {...sheetProps} />
      <DeleteAccountSheet isVisible={sheetName === 'deleteAccount'} {...sheetProps} />
      <NewListSheet isVisible={sheetName === 'newList'} {...sheetProps} />
    </StackScreen>
  );
}

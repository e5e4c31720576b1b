import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { SIGN_IN_METHOD_LABELS, type Account } from '../../domain/account/account';
import { useTheme } from '../../theme/useTheme';
import { ProviderLogo } from './ProviderLogo';

function MethodCard({ account: { method, email } }: { account: Account }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card accessible className="mt-6 flex-row items-center gap-3">
      <View className="size-11 items-center justify-center rounded-iconButton bg-background">
        {method === 'email' ? (
          <Icon name="mail-outline" color="accent" />
        ) : (
          <ProviderLogo provider={method} color={colors.textPrimary} />
        )}
      </View>
      <View className="flex-1">
        <Text variant="row">{`Signed in with ${SIGN_IN_METHOD_LABELS[method]}`}</Text>
        {email !== null && (
          <Text variant="secondary" color="textSecondary">
            {email}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface SavedAccountProps {
  account: Account;
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function SavedAccount({
  account,
  onSignOut,
  onDeleteAccount,
}: SavedAccountProps): ReactElement {
  return (
    <>
      <EmptyState
        illustration={<IconTile icon="verified-user" />}
        title="Your account is saved"
        message="On a new phone, sign in the same way to get your list back."
        className="mt-section"
      />
      <MethodCard account={account} />
      <RowGroup className="mt-3">
        <LinkRow icon="logout" label="Sign out" onPress={onSignOut} />
        <LinkRow
          icon="delete-outline"
          label="Delete account"
          variant="danger"
          onPress={onDeleteAccount}
        />
      </RowGroup>
    </>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIGN_IN_METHOD_LABELS, type SignInMethod } from '../../domain/account/account';
import { PROVIDER_BUTTON_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { ProviderLogo } from './ProviderLogo';

interface MethodButtonProps {
  method: SignInMethod;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled: boolean;
}

export function MethodButton({
  method,
  onPress,
  isLoading = false,
  isDisabled,
}: MethodButtonProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { background, border, text } =
    method === 'email'
      ? { background: colors.accentContainer, border: colors.accentContainer, text: colors.accent }
      : PROVIDER_BUTTON_COLORS[method][colorScheme];
  const label = `Continue with ${SIGN_IN_METHOD_LABELS[method]}`;
  const logo =
    method === 'email' ? (
      <Icon name="mail-outline" color="accent" />
    ) : (
      <ProviderLogo provider={method} color={text} />
    );
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      isBusy={isLoading}
      isDisabled={isDisabled && !isLoading}
      className="min-h-button flex-row items-center justify-center gap-2.5 rounded-button border px-3.5 py-2"
      style={{ backgroundColor: background, borderColor: border }}
    >
      <View aria-hidden className="w-[22px] items-center">
        {isLoading ? <ActivityIndicator color={text} /> : logo}
      </View>
      <Text variant="row" className="shrink text-center" style={{ color: text }}>
        {label}
      </Text>
    </Touchable>
  );
}

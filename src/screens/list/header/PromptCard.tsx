import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  dismissLabel: string;
  onDismiss: () => void;
}

/** A dismissible card above the tasks. */
export function PromptCard({
  icon,
  title,
  message,
  action,
  dismissLabel,
  onDismiss,
}: PromptCardProps): ReactElement {
  return (
    <Card hasPadding={false} className="flex-row items-start pl-3.5 pr-1">
      <View className="mt-3.5 size-10 items-center justify-center rounded-iconButton bg-accentContainer">
        <Icon name={icon} color="accent" />
      </View>
      <View className={`flex-1 pl-3 pt-3.5 ${action ? '' : 'pb-3.5'}`}>
        <View accessible>
          <Text variant="secondary" weight="bold">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
        {action && <TextLink {...action} className="-mt-1 self-start" />}
      </View>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={dismissLabel}
        onPress={onDismiss}
        className="mt-3"
      />
    </Card>
  );
}

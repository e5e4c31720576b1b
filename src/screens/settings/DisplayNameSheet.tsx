import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useFeedback } from '../../hooks/useApp';
import { useDisplayName, usePartnerName } from '../../hooks/useMembers';
import { DisplayNameField } from '../shared/DisplayNameField';
import { useDisplayNameForm } from '../shared/useDisplayNameForm';

interface DisplayNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Only Cancel discards typed text. After any other dismissal it is there on reopening. */
export function DisplayNameSheet({ isVisible, onClose }: DisplayNameSheetProps): ReactElement {
  const feedback = useFeedback();
  const inputRef = useRef<TextInput>(null);
  const form = useDisplayNameForm();
  const displayName = useDisplayName();
  const partnerName = usePartnerName();
  const isTextLarge = useIsTextLarge();
  const buttonClass = isTextLarge ? '' : 'flex-1';

  function submitName(): void {
    const savedName = form.saveName();
    if (savedName === null) return;
    onClose();
    feedback.announceText(`Your name is ${savedName}`);
  }

  function cancelEditing(): void {
    form.discardDraft();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onShow={() => inputRef.current?.focus()}
      accessibilityLabel="Display name"
    >
      <View className="gap-5">
        <View className="flex-row items-center gap-3">
          <Avatar name={form.text.trim() || displayName} member="me" size="extraLarge" />
          <View className="flex-1">
            <Text variant="heading">Display name</Text>
            <Text variant="secondary" color="textSecondary">
              {`What ${partnerName ?? 'your partner'} sees on the list.`}
            </Text>
          </View>
        </View>
        <DisplayNameField ref={inputRef} form={form} onSubmitEditing={submitName} />
        <View className={`gap-2 ${isTextLarge ? 'flex-col-reverse' : 'flex-row'}`}>
          <Button label="Cancel" variant="tonal" onPress={cancelEditing} className={buttonClass} />
          <Button label="Save" onPress={submitName} className={buttonClass} />
        </View>
      </View>
    </Sheet>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { SECOND_MS } from '../../domain/dates/time';
import { formatInviteMessage } from '../../domain/members/inviteCode';
import { useFeedback, useServices } from '../../hooks/useApp';

export const COPIED_DURATION_MS = 4 * SECOND_MS;

export function ShareButtons({ code }: { code: string }): ReactElement {
  const { config, crashReporter, sharing } = useServices();
  const feedback = useFeedback();
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  const isCopied = status === 'copied';

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setStatus('idle'), COPIED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function showFailure(error: unknown): void {
    crashReporter.reportError(error);
    setStatus('failed');
  }

  function showCopied(): void {
    setStatus('copied');
    feedback.announceText('Code copied');
  }

  function shareLink(): void {
    setStatus('idle');
    sharing.shareText(formatInviteMessage(config.linkOrigin, code)).catch(showFailure);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Share link" icon="ios-share" onPress={shareLink} className="grow-[20]" />
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          accessibilityLabel={isCopied ? 'Copied' : 'Copy code'}
          // With an icon, the longer label would wrap the row on a 320 px screen.
          icon={isCopied ? undefined : 'content-copy'}
          variant="tonal"
          onPress={() => void sharing.copyText(code).then(showCopied, showFailure)}
          className="min-w-[102px] grow"
        />
      </View>
      <InlineError
        message={status === 'failed' ? 'That didn’t work. Read out the code instead.' : null}
        className="mt-2.5"
      />
    </>
  );
}

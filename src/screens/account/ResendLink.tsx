import { useEffect, useState, type ReactElement } from 'react';

import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { SECOND_MS } from '../../domain/dates/time';
import { useServices } from '../../hooks/useApp';

interface ResendLinkProps {
  /** The device time at which the countdown ends, less than a minute ahead. */
  resendAt: number;
  onPress: () => void;
  isDisabled: boolean;
}

export function ResendLink({ resendAt, onPress, isDisabled }: ResendLinkProps): ReactElement {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  const isWaiting = nowMs < resendAt;

  // Each tick reads the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNowMs(clock.getNowMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  if (!isWaiting) return <TextLink label="Send again" onPress={onPress} isDisabled={isDisabled} />;
  const secondCount = Math.ceil((resendAt - nowMs) / SECOND_MS);
  return (
    <Text variant="secondary" color="textSecondary">
      {`Send again in 0:${String(secondCount).padStart(2, '0')}`}
    </Text>
  );
}

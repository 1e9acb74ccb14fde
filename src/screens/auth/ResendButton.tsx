import { SIGN_IN_CODE_RESEND_SECONDS } from '@hallway/core';
import { useEffect, useState } from 'react';

import { TextButton } from '../../components/TextButton';
import { useServices } from '../../services/services';

interface ResendButtonProps {
  /** When the last code was sent, in milliseconds since the Unix epoch. */
  sentAtMs: number;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, onPress }: ResendButtonProps) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(sentAtMs);
  // Timers pause while the user reads their mail, so the countdown is derived from the clock.
  useEffect(() => {
    const timer = setInterval(() => {
      setNowMs(clock.getTime());
    }, 1000);
    return () => {
      clearInterval(timer);
    };
  }, [clock]);

  const elapsedSeconds = Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);
  const remainingSeconds = SIGN_IN_CODE_RESEND_SECONDS - elapsedSeconds;
  if (remainingSeconds <= 0) {
    return <TextButton label="send a new code" onPress={onPress} />;
  }
  const countdown = `0:${String(remainingSeconds).padStart(2, '0')}`;
  return (
    <TextButton
      label={`send a new code in ${countdown}`}
      color="textMuted"
      disabled
      onPress={onPress}
    />
  );
}

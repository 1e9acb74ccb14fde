import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { gatedWriteDiscarded } from '../../store/session/sessionSlice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  // Covers every way to leave: the close button, the Android back button and gestures.
  useEffect(
    () => () => {
      dispatch(gatedWriteDiscarded());
    },
    [dispatch],
  );

  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        onBack={() => {
          setStep('email');
        }}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setStep('code');
      }}
    />
  );
}

import { useEffect, useState } from 'react';

import { Screen } from '../../components/Screen';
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

  const showCodeStep = (sentEmail: string) => {
    setEmail(sentEmail);
    setStep('code');
  };
  // One Screen around both steps: a new one would not know that the keyboard is already open.
  return (
    <Screen>
      {step === 'code' ? (
        <CodeStep email={email} onBack={() => setStep('email')} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Screen>
  );
}

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@hallway/core';
import { useState } from 'react';
import { View } from 'react-native';

import { useRequestCodeMutation } from '../../api/accountApi';
import { getFieldMessage } from '../../api/apiError';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldGroup';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/session/sessionThunks';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';

/** On success the navigator removes the sign-in screen, so this step has nothing to close. */
export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [requestCode] = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(clock.getTime);
  const [isVerifying, setIsVerifying] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const verifyCode = async (enteredCode: string) => {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(`Enter all ${String(SIGN_IN_CODE_LENGTH)} digits.`);
      return;
    }
    setIsVerifying(true);
    try {
      await dispatch(signIn({ email, code: enteredCode }));
    } catch (error) {
      setErrorMessage(getFieldMessage(error, 'code'));
      setIsVerifying(false);
    }
  };

  const changeCode = (enteredCode: string) => {
    if (enteredCode === code || isVerifying) {
      return;
    }
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      void verifyCode(enteredCode);
    }
  };

  const resendCode = async () => {
    setCode('');
    setSentAtMs(clock.getTime());
    const { error } = await requestCode({ email });
    setErrorMessage(error && getFieldMessage(error, 'email'));
  };

  return (
    <SignInLayout
      title="Check your email"
      onBack={onBack}
      action={
        <Button label="Sign in" isLoading={isVerifying} onPress={() => void verifyCode(code)} />
      }
    >
      <Text color="textSecondary">
        We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text variant="bodyStrong">{email}</Text>. It
        works for {SIGN_IN_CODE_TTL_MINUTES} minutes.
      </Text>
      <CodeInput code={code} isInvalid={errorMessage !== undefined} onChange={changeCode} />
      <View>
        <FieldError message={errorMessage} />
        <ResendButton sentAtMs={sentAtMs} onPress={() => void resendCode()} />
      </View>
    </SignInLayout>
  );
}

import { MAX_EMAIL_LENGTH } from '@hallway/core';
import { useState } from 'react';

import { useRequestCodeMutation } from '../../api/accountApi';
import { toApiError } from '../../api/apiError';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

function getErrorMessage(error: unknown): string {
  const { fieldErrors, message } = toApiError(error);
  return 'email' in fieldErrors ? 'Enter your email address, like you@example.com.' : message;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const [email, setEmail] = useState(initialEmail);
  const [requestCode, { isLoading, error, reset }] = useRequestCodeMutation();
  const trimmedEmail = email.trim();

  const sendCode = async () => {
    const result = await requestCode({ email: trimmedEmail });
    if (!result.error) {
      onCodeSent(trimmedEmail);
    }
  };

  return (
    <SignInLayout
      title="Sign in"
      action={<Button label="Send code" isLoading={isLoading} onPress={() => void sendCode()} />}
    >
      <Text color="textSecondary">
        Save shows, follow artists and plan your day. We’ll email you a code, so there is no
        password to remember.
      </Text>
      <TextField
        label="Email"
        placeholder="you@example.com"
        value={email}
        onChangeText={(text) => {
          setEmail(text);
          reset();
        }}
        onSubmitEditing={() => void sendCode()}
        error={error && getErrorMessage(error)}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      {error && toApiError(error).status === 429 && (
        <TextButton label="i already have a code" onPress={() => onCodeSent(trimmedEmail)} />
      )}
    </SignInLayout>
  );
}

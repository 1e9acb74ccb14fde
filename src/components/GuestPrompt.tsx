import { useNavigation } from '@react-navigation/native';

import { EmptyState } from './EmptyState';

/** What a guest sees in a screen that needs an account. */
export function GuestPrompt({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      title={title}
      message={message}
      action={{
        label: 'Sign in',
        onPress: () => {
          navigation.navigate('SignIn');
        },
      }}
    />
  );
}

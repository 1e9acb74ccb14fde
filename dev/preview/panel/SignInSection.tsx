import { useEffect, useState } from 'react';

import { fetchMessages, type InboxMessage, startPolling } from '../inbox';
import { CopyButton, Section } from './controls';

const TEST_LOGINS = ['visitor@hallway.test', 'editor@hallway.test'];

export function SignInSection() {
  const [message, setMessage] = useState<InboxMessage>();
  useEffect(
    () => startPolling(async () => setMessage((await fetchMessages()).find(({ code }) => code))),
    [],
  );
  return (
    <Section title="Sign-in">
      <fieldset className="row">
        <legend>Test logins (click to copy)</legend>
        {TEST_LOGINS.map((email) => (
          <CopyButton key={email} text={email} />
        ))}
      </fieldset>
      {message?.code ? (
        <fieldset>
          <legend>Latest code, for {message.to}</legend>
          <CopyButton className="code" text={message.code} />
        </fieldset>
      ) : (
        <p>Request a code in the app, for any address. It appears here.</p>
      )}
    </Section>
  );
}

import type { TestApplication } from './test-application';

/** Requests a code and returns it as the visitor would read it in the email. */
export async function requestCode(api: TestApplication, email: string): Promise<string> {
  await api.request('post', '/auth/code').send({ email }).expect(204);
  return /\d{6}/.exec(api.mails.at(-1)!.text)![0];
}

export function verifyCode(api: TestApplication, email: string, code: string) {
  return api.request('post', '/auth/verify').send({ email, code });
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Moves the address's timestamps back, as if `interval` had passed. */
export async function advanceCodeClock(
  api: TestApplication,
  email: string,
  interval: string,
): Promise<void> {
  await api.database.query(
    `UPDATE sign_in_code
     SET sent_at = sent_at - $2::interval, day_started_at = day_started_at - $2::interval
     WHERE email = $1`,
    [email, interval],
  );
}

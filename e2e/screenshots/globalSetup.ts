import { ensureSeededSession } from '../support/accounts';

export default async function signInDemoAccounts(): Promise<void> {
  await Promise.all([ensureSeededSession('editor'), ensureSeededSession('visitor')]);
}

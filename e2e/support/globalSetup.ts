import { ensureSeededSession } from './accounts';

export default function signInEditor(): Promise<void> {
  return ensureSeededSession('editor');
}

export { ensureEditorSession as default } from './accounts';

import type { Scene } from './scene';
import { ACCOUNT_SCENES } from './scenes/account';
import { COLLECTION_SCENES } from './scenes/collection';
import { DETAIL_SCENES } from './scenes/details';
import { EDITOR_CONSOLE_SCENES } from './scenes/editorConsole';
import { EDITOR_FORM_SCENES } from './scenes/editorForms';
import { HOME_SCENES } from './scenes/home';
import { NEARBY_SCENES } from './scenes/nearby';
import { ROUTE_SCENES } from './scenes/route';
import { SAVED_SCENES } from './scenes/saved';
import { SEARCH_SCENES } from './scenes/search';
import { WALK_SCENES } from './scenes/walk';

export const ALL_SCENES: Scene[] = [
  ...HOME_SCENES,
  ...NEARBY_SCENES,
  ...SEARCH_SCENES,
  ...DETAIL_SCENES,
  ...SAVED_SCENES,
  ...ROUTE_SCENES,
  ...WALK_SCENES,
  ...COLLECTION_SCENES,
  ...ACCOUNT_SCENES,
  ...EDITOR_CONSOLE_SCENES,
  ...EDITOR_FORM_SCENES,
];

import { dirname } from 'node:path';

/** The directory of the server's package.json, whichever directory the code was compiled to. */
export const SERVER_DIRECTORY = dirname(require.resolve('hallway-server/package.json'));

// The preview's own origin forwards these paths, so the browser needs no CORS permission.
export const API_PATH = '/api';
export const INBOX_PATH = '/inbox';

/** While a request carries this cookie, the proxy drops it instead of forwarding it to the API. */
export const OFFLINE_COOKIE = 'hallway-preview-offline=true';

import path from 'node:path';

import { defineConfig } from 'vite';

import { API_PATH, INBOX_PATH } from './proxyPaths.mts';
import { createOfflinePlugin } from './vite/offlinePlugin.mts';
import { createWorkletsPlugin } from './vite/workletsPlugin.mts';

const { PORT = '3000', INBOX_PORT = '3001', PREVIEW_PORT = '5173' } = process.env;

// `.web.js` selects the browser builds that React Native packages publish.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function createProxy(pathPrefix: string, port: string) {
  return {
    target: `http://127.0.0.1:${port}`,
    rewrite: (url: string) => url.slice(pathPrefix.length),
  };
}

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    [`${API_PATH}/`]: createProxy(API_PATH, PORT),
    [`${INBOX_PATH}/`]: createProxy(INBOX_PATH, INBOX_PORT),
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  envDir: path.join(import.meta.dirname, '../..'),
  envPrefix: 'MAPBOX_ACCESS_TOKEN',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  plugins: [createWorkletsPlugin(), createOfflinePlugin()],
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  build: {
    emptyOutDir: true,
    // React Navigation's development checks read component names.
    minify: mode !== 'development',
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'app.html'].map((page) => path.join(import.meta.dirname, page)),
    },
  },
  server: serverOptions,
  preview: serverOptions,
}));

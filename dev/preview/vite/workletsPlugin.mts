import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const WORKLET_PACKAGES = /node_modules\/react-native-(reanimated|gesture-handler|worklets)\//;
const WORKLET_SOURCE = /['"]worklet['"]|react-native-(reanimated|gesture-handler)/;

function canContainWorklets(code: string, id: string): boolean {
  return id.includes('node_modules')
    ? WORKLET_PACKAGES.test(id) && id.endsWith('.js')
    : /\.tsx?$/.test(id) && WORKLET_SOURCE.test(code);
}

/** Runs the Babel plugin that Reanimated requires, as babel.config.js does for Metro. */
export function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      order: 'pre',
      async handler(code, id) {
        if (!canContainWorklets(code, id)) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

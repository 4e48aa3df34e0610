import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

// `.web.*` comes first for the libraries' own web builds. The app has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const root = path.join(import.meta.dirname, 'browser');

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/(mobile\/src|react-native-zoom-toolkit)\/.*\.[jt]sx?$/,
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root,
    define,
    logLevel: 'error',
    plugins: [react(), worklets],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: { rolldownOptions: { input: path.join(root, 'app.html') } },
  };
});

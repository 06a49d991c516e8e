import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defaultClientConditions, defineConfig } from 'vite';

// React Native's libraries keep their browser code in `.web` files.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.json'].map(ending => platform + ending),
);
// Some of them publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };

  return {
    root: join(import.meta.dirname, 'src/browser'),
    cacheDir: join(import.meta.dirname, '.cache/vite'),
    logLevel: 'warn',
    define,
    plugins: [
      react(),
      babel({
        presets: [
          {
            preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
            rolldown: {
              filter: {
                code: /react-native-(reanimated|gesture-handler)|worklet/,
              },
            },
          },
        ],
        include: /[\\/]app[\\/]src[\\/]/,
      }),
    ],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      conditions: ['source', ...defaultClientConditions],
      dedupe: ['react', 'react-dom', 'react-native-web'],
      extensions,
    },
    optimizeDeps: {
      // Under the `source` condition, React Navigation's entries are .tsx files.
      extensions: ['.tsx'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      // A phone loads its bundle from disk, so splitting it would prove nothing.
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
});

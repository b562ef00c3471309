import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig, loadEnv, type Plugin} from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_LIBRARIES = /react-native-(reanimated|keyboard-controller)|@gorhom\/bottom-sheet/;
// React Native libraries ship JSX in .js files and import names that only a phone provides.
const ROLLDOWN_OPTIONS = {moduleTypes: {'.js': 'jsx'}, shimMissingExports: true} as const;

/** Applies the Babel plugin that Metro applies, so that worklets capture their variables. */
function compileWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\./,
      },
      async handler(code, filename) {
        if (filename.includes('node_modules') && !WORKLET_LIBRARIES.test(path.dirname(filename))) {
          return null;
        }
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true, disableSourceMaps: true}],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const port = Number(loadEnv(mode, PROJECT_DIRECTORY, 'PREVIEW_PORT').PREVIEW_PORT ?? 5173);
  return {
    envDir: PROJECT_DIRECTORY,
    envPrefix: ['API_PORT', 'INBOX_PORT'],
    plugins: [compileWorklets(), react()],
    define: {global: 'globalThis', __DEV__: JSON.stringify(mode === 'development')},
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {
          find: /^@(core|features|navigation|shared)\//,
          replacement: `${PROJECT_DIRECTORY}/src/$1/`,
        },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        ...ROLLDOWN_OPTIONS,
        plugins: [compileWorklets()],
        resolve: {extensions: EXTENSIONS},
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'build', `preview-${port}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: ROLLDOWN_OPTIONS,
    },
    clearScreen: false,
    server: {port, strictPort: true},
    preview: {port, strictPort: true},
  };
});

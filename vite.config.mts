import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// The libraries have .web twins, and some ship JSX in .js files.
const plain = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain];
const moduleTypes = {'.js': 'jsx'} as const;

// A phone has the app as bytecode. A browser must parse it, a file to a thread.
const groups = [
  'react-dom',
  'react-native-web',
  'react-native-reanimated',
  'react-native-gesture-handler',
  '@react-navigation',
].map(name => ({name, test: new RegExp(`node_modules.${name}[\\\\/]`)}));

/** Lists each worklet's closure, from which reanimated learns what to watch. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: 'dev/browser',
  publicDir: '../../src/assets/fonts',
  appType: 'custom',
  plugins: [worklets, react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    rolldownOptions: {moduleTypes, output: {codeSplitting: {groups}}},
    reportCompressedSize: false,
  },
}));

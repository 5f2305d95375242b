import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// toast-message ships JSX in .js files, and element-dropdown re-exports types as values.
const rolldownOptions = {moduleTypes: {'.js': 'jsx'}, shimMissingExports: true};

// Reanimated and Gesture Handler callbacks need the same Babel plugin that Metro applies.
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.jsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|worklets|gesture-handler)/,
    },
    async handler(source, filename) {
      const {code, map} = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code, map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: `${import.meta.dirname}/preview`,
  logLevel: 'error',
  plugins: [workletsPlugin],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {...rolldownOptions, resolve: {extensions}}},
  server: {host: '127.0.0.1', strictPort: true},
  build: {rolldownOptions, outDir: `${import.meta.dirname}/../out/preview`, emptyOutDir: true},
}));

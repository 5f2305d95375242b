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

// Route files require their screens. The build supports that, and the development server does not.
const routeRequiresPlugin = {
  name: 'route-requires',
  apply: 'serve',
  enforce: 'pre',
  transform: {
    filter: {id: /\/src\/routes\//},
    handler(source) {
      const imports = [];
      const code = source.replace(/require\(('[^']+')\)/g, (_, specifier) => {
        const name = `requiredModule${imports.length}`;
        imports.push(`import * as ${name} from ${specifier};`);
        return name;
      });
      return {code: [code, ...imports].join('\n'), map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: `${import.meta.dirname}/preview`,
  logLevel: 'error',
  plugins: [workletsPlugin, routeRequiresPlugin],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {...rolldownOptions, resolve: {extensions}}},
  server: {host: '127.0.0.1', strictPort: true},
  // The header stops Vite from compressing the bundle again for every request on loopback.
  preview: {headers: {'Content-Encoding': 'identity'}},
  build: {rolldownOptions, outDir: `${import.meta.dirname}/../out/preview`, emptyOutDir: true},
}));

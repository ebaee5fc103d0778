import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const SERVER_URL = process.env.SERVER_URL ?? 'http://127.0.0.1:8000';

// Libraries ship their react-native-web implementations as .web.* files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Applies Reanimated's Babel plugin, as babel.config.js does for the phone. */
function createWorkletsPlugin(filter: {id: RegExp; code: RegExp}): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter,
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

const libraryWorkletsPlugin = createWorkletsPlugin({
  id: /react-native-(reanimated|worklets|gesture-handler|zoom-toolkit)\/.*\.js$/,
  code: /worklet|react-native-(reanimated|gesture-handler)/,
});

const GLOBALS = {
  global: 'globalThis',
  __DEV__: 'true',
  'process.env.JEST_WORKER_ID': 'undefined',
};

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  appType: 'mpa',
  define: {
    ...GLOBALS,
    __DEV__: command === 'serve',
    SERVER_URL: JSON.stringify(SERVER_URL),
  },
  oxc: {jsx: {runtime: 'automatic'}},
  plugins: [
    createWorkletsPlugin({
      id: /\.tsx?$/,
      code: /from 'react-native-(reanimated|gesture-handler)'/,
    }),
    {...libraryWorkletsPlugin, apply: 'build'},
  ],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
      transform: {define: GLOBALS},
      plugins: [libraryWorkletsPlugin],
    },
  },
  // Browser tests use a build, which loads much faster than separate modules.
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    target: 'esnext',
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(
        name => `${import.meta.dirname}/${name}`,
      ),
      moduleTypes: MODULE_TYPES,
      // Libraries import native-only names that react-native-web lacks.
      shimMissingExports: true,
      logLevel: 'silent',
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    // The API sends no CORS headers, because the phone needs none.
    proxy: {
      '/api/': {
        target: SERVER_URL,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));

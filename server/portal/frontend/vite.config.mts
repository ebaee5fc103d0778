import path from 'node:path';
import {defineConfig} from 'vite';
import {createDesignTokensPlugin} from './plugins/designTokens.mts';
import {createIconsPlugin} from './plugins/icons.mts';

const PORTAL_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ASSETS_DIRECTORY = path.resolve(PORTAL_DIRECTORY, '../../assets');

export default defineConfig({
  root: import.meta.dirname,
  base: './',
  plugins: [
    createDesignTokensPlugin(),
    createIconsPlugin(
      PORTAL_DIRECTORY,
      path.join(ASSETS_DIRECTORY, 'logo.svg'),
    ),
  ],
  build: {
    outDir: path.join(PORTAL_DIRECTORY, 'static/portal'),
    // A running server keeps its files during a rebuild.
    emptyOutDir: false,
    modulePreload: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: {portal: path.join(import.meta.dirname, 'main.ts')},
      // Django's static files storage adds the content hashes.
      output: {entryFileNames: '[name].js', assetFileNames: '[name][extname]'},
      // htmx contains an eval call, which configureHtmx turns off.
      checks: {eval: false},
    },
  },
});

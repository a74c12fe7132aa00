import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The libraries ship their browser builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const host = '127.0.0.1';

export default defineConfig(({mode}) => ({
  root: 'dev',
  cacheDir: '../node_modules/.vite',
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {outDir: '../dist', emptyOutDir: true, chunkSizeWarningLimit: 2000},
  server: {host},
  preview: {host},
}));

import {exec} from 'node:child_process';
import {transformSync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import type {Plugin} from 'vite';

/** Says whether it built the asset. */
const buildMissingRules = (): Promise<boolean> =>
  new Promise(resolve => {
    exec('npm run --silent rules -- --if-missing', (error, built, reason) => {
      process.stdout.write(
        error
          ? `${reason}Until then the preview shows a sample rulebook.\n`
          : built,
      );
      resolve(!error && built !== '');
    });
  });

const rulebook: Plugin[] = [
  {
    name: 'rulebook-for-build',
    apply: 'build',
    async buildStart() {
      await buildMissingRules();
    },
  },
  {
    name: 'rulebook-for-dev',
    // Not awaited: the server starts at once, however slow the download.
    configureServer(server) {
      buildMissingRules().then(built => {
        if (built) {
          server.moduleGraph.invalidateAll();
          server.ws.send({type: 'full-reload'});
        }
      });
    },
  },
];

/** All the code in the preview that uses worklets. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/((FloatingDelta|FlashView)\.tsx|ReanimatedSwipeable\/.*\.js)$/,
    },
    handler: (code, filename) =>
      transformSync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      })?.code,
  },
};

// The libraries ship their browser builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const host = '127.0.0.1';

export default defineConfig(({mode}) => ({
  root: 'dev',
  cacheDir: '../node_modules/.vite',
  plugins: [react(), worklets, rulebook],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, plugins: [worklets]}},
  build: {outDir: '../dist', emptyOutDir: true, chunkSizeWarningLimit: 2000},
  server: {host},
  preview: {host},
}));

import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {classicScript} from './web/plugins/classicScript.mts';
import {usedIcons} from './web/plugins/usedIcons.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const ICONS = '@react-native-vector-icons/material-design-icons';

export default defineConfig(({mode}) => ({
  root: here('web'),
  cacheDir: here('../.cache/vite'),
  logLevel: 'warn',
  envPrefix: 'FIELD_SENTRY_',
  define: {global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production')},
  resolve: {
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: 'react-native-web/dist/cjs', replacement: 'react-native-web/dist'},
      {find: ICONS, replacement: here('web/icons.tsx')},
    ],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
    // React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {pluginTimings: false, importIsUndefined: false},
    },
  },
  plugins: [
    react(),
    classicScript(),
    usedIcons(here('src')),
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: 'Loan Officer Field',
        short_name: 'Field',
        theme_color: '#ffffff',
        background_color: '#1f2937',
        icons: [{src: '/icon.svg', sizes: 'any', type: 'image/svg+xml'}],
      },
      workbox: {
        globPatterns: ['**/*.{html,js,css,png}'],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        // The worker answers for the app's one page and its files, and for nothing of the API.
        navigateFallbackAllowlist: [/^\/(\?|$)/],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
}));

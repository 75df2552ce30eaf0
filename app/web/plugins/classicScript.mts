import type {Plugin} from 'vite';

/**
 * Builds the app as a classic script. Chromium compiles the whole of one when the service worker
 * stores it, while a module's functions are compiled at their first use after each launch.
 */
export const classicScript = (): Plugin => ({
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      modulePreload: false,
      cssCodeSplit: false,
      rolldownOptions: {output: {format: 'iife', strict: true}},
    },
  }),
  transformIndexHtml: html => html.replace('<script type="module" crossorigin', '<script defer'),
});

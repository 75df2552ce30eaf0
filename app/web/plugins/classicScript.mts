import type {Plugin} from 'vite';

/**
 * Chromium compiles a classic script whole when a service worker stores it, as a phone's build
 * does with Hermes. A module is compiled anew at each launch.
 */
export const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      rolldownOptions: {output: {format: 'iife'}, transform: {define: {'import.meta': '{}'}}},
    },
  }),
  transformIndexHtml: html => html.replace('type="module" crossorigin', 'defer'),
};

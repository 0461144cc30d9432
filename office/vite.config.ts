import path from 'node:path';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import tailwindConfig from './tailwind.config.ts';

/** The client's signing page is an entry of its own, so that it loads none of the office. */
const ENTRIES = ['index.html', 'sign.html'];

/** Makes the development server answer signing links as the real server does. */
const signingPage: Plugin = {
  name: 'signing-page',
  configureServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      if (request.url?.startsWith('/sign/')) request.url = '/sign.html';
      next();
    });
  },
};

export default defineConfig({
  plugins: [react(), signingPage],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
  build: {
    // The content security policy allows no inlined fonts.
    assetsInlineLimit: 0,
    rolldownOptions: { input: ENTRIES.map((entry) => path.join(import.meta.dirname, entry)) },
  },
});

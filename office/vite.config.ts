import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import tailwindConfig from './tailwind.config.ts';

export default defineConfig({
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
  // The content security policy allows no inlined fonts.
  build: { assetsInlineLimit: 0 },
});

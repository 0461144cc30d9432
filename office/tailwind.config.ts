import path from 'node:path';
import { triplicatePreset } from '@triplicate/domain/look/tailwind-preset';
import type { Config } from 'tailwindcss';

const SOURCES = ['*.html', 'src/**/*.tsx', '../domain/src/look/tokens.ts'];

export default {
  content: SOURCES.map((source) => path.join(import.meta.dirname, source)),
  presets: [triplicatePreset],
  theme: {
    fontFamily: {
      sans: ['Poppins', 'system-ui', 'sans-serif'],
      dm: ['DM Sans', 'system-ui', 'sans-serif'],
    },
  },
} satisfies Config;

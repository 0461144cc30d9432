const { triplicatePreset } = require('@triplicate/domain/look/tailwind-preset');

module.exports = {
  content: [
    './App.tsx',
    './{components,screens,context}/**/!(*.test).tsx',
    '../domain/src/look/tokens.ts',
  ],
  // No class uses `dark:`; the preset's variables follow the system. 'media' crashes the preview.
  darkMode: 'class',
  presets: [require('nativewind/preset'), triplicatePreset],
  theme: {
    extend: {
      fontFamily: {
        'dm-medium': 'DMSans_500Medium',
        'dm-semibold': 'DMSans_600SemiBold',
        'dm-bold': 'DMSans_700Bold',
        poppins: 'Poppins_400Regular',
        'poppins-medium': 'Poppins_500Medium',
      },
    },
  },
};

import { brandGradient, darkColors, fixedColors, lightColors } from './tokens.ts';

type Declarations = Record<string, string>;

interface PluginApi {
  addBase(rules: Record<string, Declarations | Record<string, Declarations>>): void;
}

function variablesOf(colors: Declarations): Declarations {
  return Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color]));
}

/** Colours are variables that follow the system's theme, so no class needs a `dark:` twin. */
function themeVariables({ addBase }: PluginApi) {
  addBase({
    ':root': variablesOf(lightColors),
    '@media (prefers-color-scheme: dark)': { ':root': variablesOf(darkColors) },
  });
}

const themedColors = Object.fromEntries(
  Object.keys(lightColors).map((role) => [role, `var(--${role})`]),
);

export const triplicatePreset = {
  theme: {
    colors: { transparent: 'transparent', ...fixedColors, ...themedColors },
    extend: {
      borderRadius: { button: '12px', card: '16px', tile: '20px', sheet: '24px' },
      spacing: { touch: '48px', control: '52px', area: '120px' },
      backgroundImage: { gradient: `linear-gradient(to right, ${brandGradient.join(', ')})` },
    },
  },
  plugins: [themeVariables],
};

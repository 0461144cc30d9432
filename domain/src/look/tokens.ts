export const lightColors = {
  page: '#FBFCFD',
  card: '#F0F3F7',
  tile: '#F6F8FA',
  sheet: '#FFFFFF',
  divider: '#E0E5EB',
  outline: '#798EA8',
  ink: '#000000',
  secondary: '#454545',
  hint: '#666F7F',
  accent: '#5B4CCC',
  danger: '#D52929',
  invalid: '#FFF5F5',
  violet: '#5B4CCC',
  'violet-tint': '#D7DEF2',
  blue: '#1B67E0',
  'blue-tint': '#E8F0FF',
  orange: '#B35215',
  'orange-tint': '#FFEFE5',
  green: '#158148',
  'green-tint': '#E8F9ED',
  red: '#CC2828',
  'red-tint': '#FDE6E6',
  grey: '#454545',
  'grey-tint': '#EBEFF2',
};

export const darkColors: typeof lightColors = {
  page: '#000000',
  card: '#1A1A1A',
  tile: '#0D0D0D',
  sheet: '#1A1A1A',
  divider: '#413E47',
  outline: '#686472',
  ink: '#FFFFFF',
  secondary: '#919191',
  hint: '#808795',
  accent: '#9486FB',
  danger: '#DF5B5B',
  invalid: '#2A1A1A',
  violet: '#9486FB',
  'violet-tint': '#282446',
  blue: '#4786E9',
  'blue-tint': '#101F40',
  orange: '#E6762F',
  'orange-tint': '#3A1E11',
  green: '#1AA45B',
  'green-tint': '#122E25',
  red: '#F29999',
  'red-tint': '#5E1010',
  grey: '#BBBBBB',
  'grey-tint': '#2F2F2F',
};

/** The same in light and dark. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  brand: '#5B4CCC',
  destructive: '#D93C3C',
  'toast-success': '#BFF2D0',
  'toast-error': '#FBBFBF',
  'toast-info': '#B8D4FF',
  'toast-warning': '#FFD1B8',
  'toast-title': '#1A1A1A',
  'toast-detail': '#585858',
};

export const brandGradient = ['#5B4CCC', '#6347C2', '#8056D1'] as const;

/** For drawings and charts. */
export const artColors = {
  yellow: '#FFCF52',
  orange: '#F98E3C',
  rust: '#DB6B26',
  pink: '#FF9DBB',
  green: '#27B673',
  blue: '#3F8CF4',
  mist: '#D7DEF2',
  navy: '#2B2A5C',
};

export const penColors = {
  Red: '#FF3B30',
  Yellow: '#FFD60A',
  Green: '#30D158',
  Blue: '#0A84FF',
  White: '#FFFFFF',
};

const AVATAR_COLORS = ['#D7DEF2', '#BFF2D0', '#FFD1B8', '#B8D4FF', '#FBBFBF', '#F5E6A8'] as const;

export function avatarColorOf(name: string): string {
  const total = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_COLORS[total % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

export type Tone = 'violet' | 'blue' | 'orange' | 'green' | 'red' | 'grey';

/** What a status pill says, and its colour. */
export interface Badge {
  label: string;
  tone: Tone;
}

/** Spelled out, because Tailwind only makes the classes that it finds in the source. */
export const toneClasses: Record<Tone, { background: string; text: string }> = {
  violet: { background: 'bg-violet-tint', text: 'text-violet' },
  blue: { background: 'bg-blue-tint', text: 'text-blue' },
  orange: { background: 'bg-orange-tint', text: 'text-orange' },
  green: { background: 'bg-green-tint', text: 'text-green' },
  red: { background: 'bg-red-tint', text: 'text-red' },
  grey: { background: 'bg-grey-tint', text: 'text-grey' },
};

import { fileURLToPath } from 'node:url';
import { Font } from '@react-pdf/renderer';

/** Noto Sans has the Vietnamese, Cyrillic and Greek letters that the other two lack. */
export const BODY_FONT = ['Poppins', 'Noto Sans'];
export const TITLE_FONT = ['DM Sans', 'Noto Sans'];

const LONGEST_UNBROKEN_WORD = 18;

function register(family: string, fontWeight: number, file: string) {
  const src = fileURLToPath(import.meta.resolve(`@expo-google-fonts/${file}`));
  Font.register({ family, fontWeight, src });
}

/** An added hyphen would change a part number or an address, so long words break without one. */
function piecesOf(word: string) {
  if (word.length <= LONGEST_UNBROKEN_WORD) return [word];
  return [...word].map((letter) => ({ string: letter, hyphen: null }));
}

export function registerFonts(): void {
  register('Poppins', 400, 'poppins/400Regular/Poppins_400Regular.ttf');
  register('Poppins', 600, 'poppins/600SemiBold/Poppins_600SemiBold.ttf');
  register('DM Sans', 600, 'dm-sans/600SemiBold/DMSans_600SemiBold.ttf');
  register('Noto Sans', 400, 'noto-sans/400Regular/NotoSans_400Regular.ttf');
  register('Noto Sans', 600, 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf');
  Font.registerHyphenationCallback(piecesOf);
}

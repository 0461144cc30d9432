import { fileURLToPath } from 'node:url';
import { Font } from '@react-pdf/renderer';

/** Noto Sans has the Vietnamese, Cyrillic and Greek letters that the other two lack. */
export const BODY_FONT = ['Poppins', 'Noto Sans'];
export const TITLE_FONT = ['DM Sans', ...BODY_FONT];

const UNKNOWN_CHARACTER = '\uFFFD';

function register(family: string, fontWeight: number, file: string) {
  const src = fileURLToPath(import.meta.resolve(`@expo-google-fonts/${file}`));
  Font.register({ family, fontWeight, src });
}

/** An added hyphen would change a part number or an address, so long words break without one. */
export function piecesOf(word: string, lettersInALine: number) {
  if (word.length <= lettersInALine) return [word];
  return [...word].map((letter) => ({ string: letter, hyphen: null }));
}

export async function loadFonts(): Promise<void> {
  register('Poppins', 400, 'poppins/400Regular/Poppins_400Regular.ttf');
  register('Poppins', 600, 'poppins/600SemiBold/Poppins_600SemiBold.ttf');
  register('DM Sans', 600, 'dm-sans/600SemiBold/DMSans_600SemiBold.ttf');
  register('Noto Sans', 400, 'noto-sans/400Regular/NotoSans_400Regular.ttf');
  register('Noto Sans', 600, 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf');

  await Promise.all(BODY_FONT.map((fontFamily) => Font.load({ fontFamily })));
}

function canPrint(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return BODY_FONT.some((fontFamily) =>
    Font.getFont({ fontFamily }).data?.hasGlyphForCodePoint(codePoint),
  );
}

/** A character that no font has, such as an emoji, would print as other letters. This marks it instead. */
export function inKnownCharacters(words: string): string {
  return words
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, (character) => (canPrint(character) ? character : UNKNOWN_CHARACTER));
}

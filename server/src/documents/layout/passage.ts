import type { LabelledText } from '@triplicate/domain/documents/document';
import type { ReactElement } from 'react';
import { text, title } from './elements.ts';
import { styles } from './styles.ts';

const SHORT_TEXT = { letters: 260, lines: 8 };
const ROOM_FOR_THREE_LINES = 45;

/** A row never breaks across pages, so text that could outgrow one is set as a passage instead. */
export function isLong(words: string): boolean {
  return words.length > SHORT_TEXT.letters || words.split('\n').length > SHORT_TEXT.lines;
}

/** Text that takes the page's whole width, and flows on to the next page. */
export function passage({ label, text: words }: LabelledText): ReactElement[] {
  return [title(styles.passageLabel, label, ROOM_FOR_THREE_LINES), text(styles.passage, words)];
}

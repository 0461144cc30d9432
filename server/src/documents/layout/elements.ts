import { Image, Text, View, type Styles, type ViewProps } from '@react-pdf/renderer';
import { createElement, type ReactElement, type ReactNode } from 'react';
import { inKnownCharacters, piecesOf } from './fonts.ts';

// Node runs the server's TypeScript as it is, without JSX. These stand in for its tags.

type Style = Styles[string] | Styles[string][];

const LETTERS_IN_A_THIRD_OF_A_PAGE = 24;

export function view(props: ViewProps, ...children: ReactNode[]): ReactElement {
  return createElement(View, props, ...children);
}

/** Words stay whole unless they have more letters than a line. */
export function text(
  style: Style,
  words: string,
  lettersInALine = LETTERS_IN_A_THIRD_OF_A_PAGE,
): ReactElement {
  const hyphenationCallback = (word: string) => piecesOf(word, lettersInALine);
  return createElement(Text, { style, hyphenationCallback }, inKnownCharacters(words));
}

/** Starts the next page, unless this one has so many points of room left beneath it. */
export function title(style: Style, words: string, roomBeneath: number): ReactElement {
  return view({ wrap: false, minPresenceAhead: roomBeneath }, text(style, words));
}

export function image(style: Style, jpeg: Uint8Array): ReactElement {
  return createElement(Image, { style, src: Buffer.from(jpeg) });
}

import { Image, Text, View, type Styles, type ViewProps } from '@react-pdf/renderer';
import { createElement, type ReactElement, type ReactNode } from 'react';

// Node runs the server's TypeScript as it is, without JSX. These stand in for its tags.

type Style = Styles[string] | Styles[string][];

export function view(props: ViewProps, ...children: ReactNode[]): ReactElement {
  return createElement(View, props, ...children);
}

export function text(style: Style, words: string): ReactElement {
  const printable = words.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
  return createElement(Text, { style }, printable);
}

export function image(style: Style, jpeg: Uint8Array): ReactElement {
  return createElement(Image, { style, src: Buffer.from(jpeg) });
}

export interface Markup {
  html: string;
}

const WITHOUT_END_TAG = ['img', 'meta'];

function escaped(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An HTML element. Every string in it is escaped, so users' text stays text. */
export function tag(
  name: string,
  attributes: Record<string, string>,
  ...children: (Markup | string)[]
): Markup {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escaped(value)}"`);
  const start = `<${name}${pairs.join('')}>`;
  if (WITHOUT_END_TAG.includes(name)) return { html: start };

  const inner = children.map((child) => (typeof child === 'string' ? escaped(child) : child.html));
  return { html: `${start}${inner.join('')}</${name}>` };
}

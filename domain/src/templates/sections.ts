import type { Field } from './template.ts';

interface Section {
  key: string;
  /** Null for the fields above the first heading. */
  title: string | null;
  fields: Field[];
}

/** A template's fields, grouped under its headings. */
export function sectionsOf(fields: Field[]): Section[] {
  const sections: Section[] = [];

  for (const field of fields) {
    const current = sections.at(-1);

    if (field.kind === 'heading') sections.push({ key: field.key, title: field.label, fields: [] });
    else if (current) current.fields.push(field);
    else sections.push({ key: field.key, title: null, fields: [field] });
  }

  return sections;
}

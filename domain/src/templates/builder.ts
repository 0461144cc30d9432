import { countOf } from '../values/text.ts';
import { column, field } from './fields.ts';
import {
  categoryLabels,
  fieldKindLabels,
  type Column,
  type Field,
  type FieldKind,
  type Template,
} from './template.ts';

/** The part of a template that its builder decides. */
export type Design = Pick<Template, 'name' | 'category' | 'fields'>;

/** A field, or a column of repeating rows. The builder edits both alike. */
export type Part = Field | Column;

/** Where building starts: from a template, with its keys, or from nothing. */
export function designOf(source: Design | undefined): Design {
  if (!source) return { name: '', category: 'other', fields: [] };
  return { name: source.name, category: source.category, fields: source.fields };
}

/** Random, so that a new field never takes over the answers of one that was removed. */
function newKey(): string {
  return `f${Math.random().toString(36).slice(2)}`;
}

export function newColumn(): Column {
  return column('shortText', newKey(), '');
}

export function newField(kind: FieldKind): Field {
  return field(kind, newKey(), '', { columns: kind === 'rows' ? [newColumn()] : [] });
}

export function replaced<Of extends Part>(parts: Of[], changed: Of): Of[] {
  return parts.map((part) => (part.key === changed.key ? changed : part));
}

export function without<Of extends Part>(parts: Of[], { key }: Of): Of[] {
  return parts.filter((part) => part.key !== key);
}

/** Puts a part at this index, whether or not the list held it. */
export function placed<Of extends Part>(parts: Of[], part: Of, index: number): Of[] {
  const others = without(parts, part);
  return [...others.slice(0, index), part, ...others.slice(index)];
}

export function hasOptions(kind: FieldKind): boolean {
  return kind === 'choice' || kind === 'multipleChoice';
}

/** What to call a part, also before it has a label. */
export function nameOf({ label, kind }: Part): string {
  return label.trim() || fieldKindLabels[kind];
}

/** Headings ask nothing, so they don't count. */
export function questionCount(fields: Field[]): number {
  return fields.filter(({ kind }) => kind !== 'heading').length;
}

export function describeDesign({ category, fields }: Design): string {
  return `${categoryLabels[category]} · ${countOf(questionCount(fields), 'field')}`;
}

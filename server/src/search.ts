import { searchWords } from '@triplicate/domain/values/search';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The text as domain's `searchable` gives it, worked out by the database. */
export function searchableSql(text: SQL): SQL {
  return sql`replace(lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g')), 'đ', 'd')`;
}

/** Whether a text that is already searchable holds every word of the search, in any order. */
export function holdsWords(searchableText: SQLWrapper, search = ''): SQL | undefined {
  return and(...searchWords(search).map((word) => sql`strpos(${searchableText}, ${word}) > 0`));
}

import type { Form } from '@triplicate/domain/forms/form';
import { searchTextOf } from '@triplicate/domain/forms/search-text';
import type { LocalDatabase } from '@/lib/device';
import { upsert } from '@/lib/sync/upsert';
import { forms } from './tables';

export function storeForms(tx: LocalDatabase, written: Form[]): void {
  const rows = written.map((form) => ({ ...form, search: searchTextOf(form) }));
  upsert(tx, forms, rows);
}

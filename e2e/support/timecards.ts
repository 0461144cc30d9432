import type { Page } from '@playwright/test';
import { shown, sign, tap } from './phone.ts';

export async function addEmployees(phone: Page, names: string[]) {
  await tap(phone, 'Add employees');
  for (const name of names) await phone.getByRole('checkbox', { name }).click();
  await tap(phone, /^Add \d+ employee/);
}

/** Signs for the first `count` of those whom the phone is being passed to. */
export async function signInTurn(phone: Page, count: number) {
  for (let turn = 1; turn <= count; turn++) {
    await shown(phone, new RegExp(`^Signature ${turn} of`)).waitFor();
    await sign(phone);
  }
}

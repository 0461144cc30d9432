import type { Page } from '@playwright/test';

export function fillIn(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(phone: Page, name: 'Orders' | 'Requests') {
  return phone.getByRole('tab', { name }).click();
}

export function follow(office: Page, name: string) {
  return office.getByRole('link', { name, exact: true }).first().click();
}

import { expect, it } from 'vitest';
import { emailSchema, initialsOf, longText } from './text.ts';

it('drops a NUL from pasted text', () => {
  expect(longText.parse('slab\0 poured')).toBe('slab poured');
});

it('drops half an emoji', () => {
  expect(longText.parse('done \uD83D')).toBe('done ');
});

it('keeps a whole emoji', () => {
  expect(longText.parse('done 👷')).toBe('done 👷');
});

it('reads an address the same in any case and spacing', () => {
  expect(emailSchema.parse(' Dana@Example.COM ')).toBe('dana@example.com');
});

it('takes initials from the first and last name', () => {
  expect(initialsOf('Thị Hương Nguyễn')).toBe('TN');
});

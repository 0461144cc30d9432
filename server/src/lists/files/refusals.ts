import { TOO_MANY_ROWS } from '@triplicate/domain/lists/import/sheet';
import { refusal } from '../../http/refusals.ts';

export const tooManyRows = () => refusal(413, TOO_MANY_ROWS);

export const tooMuchInside = () =>
  refusal(413, 'This file is too large once unpacked. Save just the list, as CSV, and try again.');

export const notSpreadsheet = () =>
  refusal(
    422,
    'This is not a spreadsheet that can be read. Save it as CSV or as .xlsx, with no password.',
  );

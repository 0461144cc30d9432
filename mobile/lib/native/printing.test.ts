import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('takes closing the print dialog as no failure', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printing.preview('<p>Report</p>')).resolves.toBeUndefined();
});

it('passes on a real failure', async () => {
  printAsync.mockRejectedValue(new Error('The page could not be rendered'));

  await expect(printing.preview('<p>Report</p>')).rejects.toThrow('could not be rendered');
});

it('shares the PDF under a safe form of its title', async () => {
  const printed = new File(Paths.cache, 'print.pdf');
  await printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });

  await printing.sharePdf('<p>Report</p>', '../RFI#7');

  expect(shareAsync.mock.lastCall[0]).toBe(new File(Paths.cache, 'RFI7.pdf').uri);
});

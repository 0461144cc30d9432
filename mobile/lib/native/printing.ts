import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printing } from '@/lib/device';
import { hasCode } from './error-code';

const NOT_IN_FILE_NAMES = /[^\p{L}\p{N} -]/gu;
const LONGEST_FILE_NAME = 60;
/** In points. Only iOS reads these; Android follows the page's own `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printing: Printing = {
  async preview(html) {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      // iOS rejects when its print dialog is closed without printing.
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });

    const name =
      title.slice(0, LONGEST_FILE_NAME).replace(NOT_IN_FILE_NAMES, '').trim() || 'Triplicate';
    const named = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(named, { overwrite: true });

    await shareAsync(named.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
};

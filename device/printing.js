/** The system print preview. */
import { printAsync } from 'expo-print';

// In points, for iOS. Android takes its margins from the page's CSS.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const printing = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      // iOS rejects when the user cancels.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};

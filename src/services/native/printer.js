import { printAsync, printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_POINTS } from '../../utils/printDocument';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

const US_LETTER_OPTIONS = {
  width: 612,
  height: 792,
  // Only iOS reads `margins`. Android takes them from the document's @page rule.
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
  // Without `textZoom`, Android applies the system font scale to the page.
  textZoom: 100,
};

export const printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...US_LETTER_OPTIONS });
    } catch (error) {
      if (error.code !== IOS_CANCELLATION_CODE) {
        throw error;
      }
    }
  },
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html, ...US_LETTER_OPTIONS });
    return uri;
  },
};

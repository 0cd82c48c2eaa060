import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_MM, type Printing } from '../services/printing';
import { shareTemporaryFile } from './sharing';
import { prepareTemporaryFile } from './temporary-files';

const POINTS_PER_MM = 72 / 25.4;
const A4_SIZE_POINTS = { width: 595, height: 842 };

export const printing: Printing = {
  async sharePdf({ fileName, html }) {
    const margin = Math.round(PAGE_MARGIN_MM * POINTS_PER_MM);
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise scales the text by the system's font size.
      textZoom: 100,
    });
    // expo-print names its file with a UUID, which the recipient would see.
    const file = prepareTemporaryFile(fileName);
    await new File(uri).move(file);
    await shareTemporaryFile(file, 'application/pdf');
  },
};

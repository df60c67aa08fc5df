import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share-file';

/** A4, in points. iOS takes its margins from here, Android and browsers from the page's CSS. */
const PAPER = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Whether the member gets the PDF through a print dialog, and needs telling so. */
export const PDF_BY_PRINT_DIALOG: boolean = false;

/** Turns a page into a PDF and opens the share sheet, from which it can also be printed. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...PAPER })).uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile(`${name}.pdf`, 'application/pdf', content);
}

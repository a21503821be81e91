import type { TDocumentDefinitions } from 'pdfmake/interfaces';

import { createFontFinder, type FontFinder, getFontPaths } from './fonts';

export async function renderPdfAsBase64(
  buildDefinition: (findFont: FontFinder) => TDocumentDefinitions,
): Promise<string> {
  // Imported on first use, so that it adds nothing to the cold start of the other functions.
  const { default: pdfmake } = await import('pdfmake');
  const fontPaths = getFontPaths();
  const allowedPaths = Object.values(fontPaths).flatMap(({ normal, bold }) => [normal, bold]);
  pdfmake.setFonts(fontPaths);
  pdfmake.setLocalAccessPolicy((path) => allowedPaths.includes(path));
  pdfmake.setUrlAccessPolicy(() => false);
  return pdfmake.createPdf(buildDefinition(await createFontFinder())).getBase64();
}

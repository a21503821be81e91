import type { TDocumentDefinitions } from 'pdfmake/interfaces';

export async function renderPdfAsBase64(document: TDocumentDefinitions): Promise<string> {
  // Imported on first use, so that it adds nothing to the cold start of the other functions.
  const { default: pdfmake } = await import('pdfmake');
  const normal = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  const bold = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  pdfmake.setFonts({ Inter: { normal, bold } });
  pdfmake.setLocalAccessPolicy((path) => path === normal || path === bold);
  pdfmake.setUrlAccessPolicy(() => false);
  return pdfmake.createPdf(document).getBase64();
}

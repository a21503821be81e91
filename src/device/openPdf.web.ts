/** Call directly from a press: a browser blocks a tab that opens later. */
export async function openPdf(url: string): Promise<void> {
  window.open(url, '_blank');
}

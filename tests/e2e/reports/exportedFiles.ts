import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';
import Papa from 'papaparse';

/** Presses `button`, and resolves to the bytes of the download that follows. */
export async function downloadFile(button: Locator) {
  const download = button.page().waitForEvent('download', { timeout: 60_000 });
  await button.click();
  return readFile(await (await download).path());
}

/** The text of all pages, with each run of white space as one space. */
export async function extractPdfText(bytes: Buffer) {
  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

export function parseCsv(bytes: Buffer) {
  return Papa.parse<Record<string, string>>(bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

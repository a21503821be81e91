import type { Page } from '@playwright/test';

import { getButton } from '../fixtures';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPdfFile(byteCount = 1000): TestFile {
  const buffer = Buffer.alloc(byteCount, ' ');
  buffer.write('%PDF-1.4\n');
  return { name: 'TB results.pdf', mimeType: 'application/pdf', buffer };
}

/** A 2400 × 1500 px PNG that looks like a certification card. */
async function drawCardImage(page: Page, title: string): Promise<TestFile> {
  const dataUrl = await page.evaluate((heading) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1500 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'ivory';
    context.fillRect(0, 0, 2400, 1500);
    context.fillStyle = 'firebrick';
    context.fillRect(0, 0, 2400, 560);
    context.font = '120px Inter_600SemiBold';
    context.fillText('Maya Reyes', 160, 860);
    context.fillStyle = 'dimgray';
    context.font = '80px Inter_400Regular';
    context.fillText('has completed the course and skills evaluation', 160, 1020);
    context.fillText('Card 2718 4402 93', 160, 1260);
    context.fillStyle = 'white';
    context.font = '200px Inter_700Bold';
    context.fillText(heading, 160, 420);
    return canvas.toDataURL('image/png');
  }, title);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'card.png', mimeType: 'image/png', buffer };
}

export async function chooseFile(page: Page, buttonName: string, file: TestFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function choosePhoto(page: Page, fieldLabel: string, title: string) {
  await chooseFile(page, `Choose photo: ${fieldLabel}`, await drawCardImage(page, title));
  await getButton(page, `Remove photo: ${fieldLabel}`).waitFor();
}

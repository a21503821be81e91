import { printAsync } from 'expo-print';

/** iOS rejects with this code when the user closes the print preview without printing. */
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function openPrintPreview(uri: string): Promise<void> {
  await printAsync({ uri }).catch((error: { code?: string }) => {
    if (error.code !== PRINT_DISMISSED_CODE) throw error;
  });
}

import { RefusalError } from '@domain/refusals/refusal';

const MAX_EXPANDED_BYTES = 20 * 1024 * 1024;
const MAX_CELL_COUNT = 2_000_000;
const ROW_OR_CELL_ADDRESS = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*\s)?r=["']([A-Z]*)(\d+)["']/g;

function throwSheetTooLarge(message: string): never {
  throw new RefusalError('roster_sheet_too_large', message);
}

/** The reader fills the whole rectangle, so one cell at XFD1048576 would take 17 billion. */
function countSpannedCells(xml: string): number {
  let [rowCount, columnCount] = [0, 1];
  for (const [, letters = '', digits] of xml.matchAll(ROW_OR_CELL_ADDRESS)) {
    const column = [...letters].reduce(
      (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, column);
  }
  return rowCount * columnCount;
}

/** fflate never inflates an entry past its declared size, so the declared sizes are a bound. */
async function requireBoundedWorkbook(bytes: Buffer): Promise<void> {
  const { strFromU8, unzipSync } = await import('fflate');
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      if (byteCount > MAX_EXPANDED_BYTES)
        throwSheetTooLarge(`Expands past ${MAX_EXPANDED_BYTES} bytes`);
      return name.endsWith('.xml');
    },
  });
  let cellCount = 0;
  for (const entry of Object.values(entries)) cellCount += countSpannedCells(strFromU8(entry));
  if (cellCount > MAX_CELL_COUNT)
    throwSheetTooLarge(`Spans ${cellCount} cells, over ${MAX_CELL_COUNT}`);
}

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** The cells of each sheet of an XLSX file, as text. */
export async function readWorkbookSheets(bytes: Buffer): Promise<string[][][]> {
  // The universal entry unzips with fflate too, so it stays within the bound checked here.
  const { default: readXlsxFile } = await import('read-excel-file/universal');
  try {
    await requireBoundedWorkbook(bytes);
    const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? ''))));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new RefusalError('roster_unsupported_format', `The archive is not XLSX: ${error}`);
  }
}

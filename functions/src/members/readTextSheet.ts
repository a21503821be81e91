import { RefusalError } from '@domain/refusals/refusal';

/** Control characters other than white space mean a PDF, an image or a binary workbook. */
const BINARY_CONTENT = /^%PDF|[\0-\x08]/;
const DELIMITERS = [',', '\t', ';', '|'];

/** Reads CSV, TSV and Blackboard's `.xls`, which is tab-separated UTF-16. */
export async function readTextSheet(bytes: Buffer): Promise<string[][]> {
  const [{ default: chardet }, { default: iconv }, { default: Papa }] = await Promise.all([
    import('chardet'),
    import('iconv-lite'),
    import('papaparse'),
  ]);
  const encoding = chardet.detect(bytes) ?? 'utf-8';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || BINARY_CONTENT.test(text)) {
    throw new RefusalError('roster_unsupported_format', `The content is not ${encoding} text`);
  }
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimitersToGuess: DELIMITERS,
  });
  const quoteError = errors.find((error) => error.code === 'MissingQuotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new RefusalError('roster_unclosed_quote', quoteError.message, { rowNumber });
  }
  return data;
}

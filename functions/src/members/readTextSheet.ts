import { sortBy } from '@domain/data/lists';
import { RefusalError } from '@domain/refusals/refusal';
import { MAX_PREAMBLE_ROWS, scoreHeadings } from '@domain/roster/layout';

/** Control characters mean a PDF, an image or a binary workbook. */
const BINARY_CONTENT = /^%PDF|[\0-\x08]/;
/** The comma is last, because names contain it too. */
const DELIMITERS = ['\t', ';', '|', ','];

const MAX_LINE_LENGTH = 50_000;
/** A mail program writes `"Silva, Ana" <ana@school.edu>`, which is not a valid quoted cell. */
const QUOTED_RECIPIENT = /"([^"\n]+)" (<[^<>\s"]+>)/g;

async function decodeText(bytes: Buffer): Promise<string> {
  const { default: chardet } = await import('chardet');
  const { default: iconv } = await import('iconv-lite');
  const encoding = chardet.detect(bytes) ?? 'utf-8';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || BINARY_CONTENT.test(text)) {
    throw new RefusalError('roster_unsupported_format', `The content is not ${encoding} text`);
  }
  return text.replace(/\r\n?/g, '\n');
}

/** Reads CSV, TSV and Blackboard's `.xls`, which is tab-separated UTF-16. */
export async function readTextSheet(bytes: Buffer): Promise<string[][]> {
  const { default: Papa } = await import('papaparse');
  const text = (await decodeText(bytes)).replace(QUOTED_RECIPIENT, '"$1 $2"');
  // Minified JSON is one line of stray quotes, which the parser takes quadratic time to read.
  if (text.split('\n').some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new RefusalError(
      'roster_unsupported_format',
      `A line exceeds ${MAX_LINE_LENGTH} characters`,
    );
  }
  const sample = text.slice(0, MAX_LINE_LENGTH);
  // The headings decide the delimiter. Counting cells fails on title rows and decimal commas.
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_PREAMBLE_ROWS });
    return { delimiter, score: scoreHeadings(data) || (sample.includes(delimiter) ? 0 : -1) };
  });
  const delimiter = sortBy(candidates, ({ score }) => score, 'desc')[0]?.delimiter;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // A stray quote joins every row after it into one cell.
  const quoteError = errors.find(
    ({ type, row = 0 }) => type === 'Quotes' && data[row]?.join().trim().includes('\n'),
  );
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new RefusalError('roster_unclosed_quote', quoteError.message, { rowNumber });
  }
  return data;
}

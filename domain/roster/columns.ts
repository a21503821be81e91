import { normalizeForSearch } from '../text';

const OWNER = '(?:student|learner|user|participant|member|preceptor|instructor|evaluator)?';
const QUALIFIER =
  '(?:legal|preferred|primary|school|campus|university|college|institutional|work)?';
const PREFIX = `^(?:${OWNER}s?)${QUALIFIER}`;

/** Patterns over a heading's letters, in order of preference for each meaning. */
const HEADING_PATTERNS = {
  firstName: [
    /^(?:student|legal)?(?:firstname|givenname|forename)s?$/,
    new RegExp(`${PREFIX}(?:first|firstname|fname|givennames?|namefirst|prenom|vorname)$`),
  ],
  lastName: [
    new RegExp(
      `${PREFIX}(?:last|lastnames?|lname|surnames?|familyname|namelast|apellidos?|nachname)$`,
    ),
  ],
  fullName: [
    new RegExp(
      `^(?!username)${OWNER}s?(?:full|display|legal|sortable)?names?(?:lastfirst(?:mi?|middle)?)?$`,
    ),
    /^(?:student|learner|participant|preceptor|instructor)s?$/,
    /^(?:last(?:name)?first(?:name)?|firstandlastname|preferredname|nombres?(?:completo)?|nom)$/,
  ],
  email: [
    /^(?:student)?(?:school|campus|university|college|institutional)email(?:address)?$/,
    new RegExp(`${PREFIX}(?:e?mail(?:s|address|addr|id)?|correo(?:electronico)?|courriel)$`),
    /^(?!.*(?:advis|parent|guardian|instructor|faculty|teacher|emergency)).*email(?:address)?$/,
  ],
  username: [/^(?:sis|student)?(?:username|login(?:id|name)?|netid|networkid)$/],
  status: [/^(?:registration|enrol+ment|reg|student)?status$/, /^availability$/],
  role: [/^(?:course|user)?roles?$/],
};

export type ColumnMeaning = keyof typeof HEADING_PATTERNS;
/** The index of each column that the roster has. */
export type Columns = Partial<Record<ColumnMeaning, number>>;

const MAX_HEADING_LENGTH = 60;

function normalizeHeading(cell: string): string {
  if (cell.length > MAX_HEADING_LENGTH || cell.includes('@')) return '';
  return normalizeForSearch(cell)
    .replace(/\(.*\)/, '')
    .replace(/[^a-z]/g, '');
}

/** Matches a row's cells as headings, whatever their order, case and punctuation. */
export function matchHeadings(row: readonly string[]): Columns {
  const headings = row.map(normalizeHeading);
  const entries = Object.entries(HEADING_PATTERNS).flatMap(([meaning, patterns]) => {
    const index = patterns
      .map((pattern) => headings.findIndex((heading) => pattern.test(heading)))
      .find((candidate) => candidate >= 0);
    return index === undefined ? [] : [[meaning, index]];
  });
  const columns: Columns = Object.fromEntries(entries);
  // Beside a surname column, "Name" holds only the first name.
  const { fullName, ...otherColumns } = columns;
  const isFirstName = columns.lastName !== undefined && columns.firstName === undefined;
  return isFirstName && /^(name|nombres?)$/.test(headings[fullName ?? -1] ?? '')
    ? { ...otherColumns, firstName: fullName }
    : columns;
}

/** How many columns name a person. Zero means that the row is not a heading. */
export function countIdentityColumns(columns: Columns): number {
  const { firstName, lastName, fullName, email, username } = columns;
  const indexes = [firstName, lastName, fullName, email, username];
  return indexes.filter((index) => index !== undefined).length;
}

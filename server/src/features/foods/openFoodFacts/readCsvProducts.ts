import { collectNutrients, type ExportedProduct, parseAmount } from './exportedProduct.ts';

const REQUIRED_COLUMNS = ['code', 'product_name'];
const ENERGY_COLUMNS = ['energy-kcal_100g', 'energy-kj_100g', 'energy_100g'];
const MAX_LINES_PER_ROW = 50;

const QUOTED_FIELD = /^"[^"]*(?:""[^"]*)*"$/;
const QUOTED_OR_BARE_FIELD = /(?<=^|\t)(?:"[^"]*(?:""[^"]*)*"(?=\t|$)|[^\t]*)/g;
const UNCLOSED_QUOTED_FIELD = /(?:^|\t)"[^"]*(?:""[^"]*)*$/;

function unquoteField(field: string): string {
  return QUOTED_FIELD.test(field) ? field.slice(1, -1).replaceAll('""', '"') : field;
}

/**
 * One exporter quotes fields and the other writes stray quotes as they are, and a file does not say
 * which wrote it. A CSV parser would merge the rows between two stray quotes, so quoting is
 * honoured only where splitting at every tab does not give `columnCount` fields.
 */
function splitRow(row: string, columnCount: number): string[] | null {
  const bareFields = row.split('\t');
  const fields = bareFields.length === columnCount ? bareFields : row.match(QUOTED_OR_BARE_FIELD);
  return fields?.length === columnCount ? fields : null;
}

/** Yields the fields of each row, or null for a row without `columnCount` fields. */
async function* readRows(
  lines: AsyncIterable<string>,
  columnCount: number,
): AsyncGenerator<string[] | null> {
  let pendingLines: string[] = [];
  for await (const line of lines) {
    if (pendingLines.length > 0 && line.split('\t').length === columnCount) {
      pendingLines = [];
      yield null;
    }
    pendingLines.push(line);
    const row = pendingLines.join('\n');
    const fields = splitRow(row, columnCount);
    const isContinued =
      !fields && pendingLines.length < MAX_LINES_PER_ROW && UNCLOSED_QUOTED_FIELD.test(row);
    if (isContinued) continue;
    pendingLines = [];
    yield fields;
  }
  if (pendingLines.length > 0) yield null;
}

function parseHeader(header: string): string[] {
  const columns = header.split('\t').map((column) => unquoteField(column).trim().toLowerCase());
  const hasRequiredColumns =
    REQUIRED_COLUMNS.every((column) => columns.includes(column)) &&
    ENERGY_COLUMNS.some((column) => columns.includes(column));
  if (!hasRequiredColumns) {
    throw new Error(
      'The first line is neither a JSON object nor a tab-separated UTF-8 header with the columns ' +
        'code, product_name and energy-kcal_100g or energy_100g. A gzip file must be named *.gz.',
    );
  }
  return columns;
}

/** Yields one product per row of the tab-separated export, or null for a malformed row. */
export async function* readCsvProducts(
  header: string,
  lines: AsyncIterable<string>,
): AsyncGenerator<ExportedProduct | null> {
  const columns = parseHeader(header);
  const columnIndexes = new Map(columns.map((column, index) => [column, index]));

  for await (const fields of readRows(lines, columns.length)) {
    const getField = (column: string): string =>
      unquoteField(fields?.[columnIndexes.get(column) ?? -1] ?? '');
    const getTags = (column: string): string[] =>
      getField(column)
        .split(',')
        .map((tag) => tag.trim());
    yield (
      fields && {
        code: getField('code'),
        name: getField('product_name'),
        brands: getField('brands'),
        countryTags: getTags('countries_tags'),
        ingredientAnalysisTags: getTags('ingredients_analysis_tags'),
        servingGrams: parseAmount(getField('serving_quantity')),
        nutrients: collectNutrients((name) => getField(`${name}_100g`)),
      }
    );
  }
}

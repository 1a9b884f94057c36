function listMatches(html: string, pattern: RegExp) {
  return [...html.matchAll(pattern)].map(match => match[1]);
}

/** Keeps entities, so a test can tell escaped text from markup. */
function stripTags(html: string) {
  return html.replace(/<[^>]*>/g, '');
}

function readRows(html: string) {
  return listMatches(html, /<tr[^>]*>(.*?)<\/tr>/gs).map(row =>
    listMatches(row, /<t[dh][^>]*>(.*?)<\/t[dh]>/gs).map(stripTags),
  );
}

/** Maps each table's title to its columns, and each column's heading to its cells, joined by `|`. */
function readSummaryTables(html: string): Record<string, Record<string, string>> {
  const tables = listMatches(html, /<table class="grid summary">(.*?)<\/table>/gs).map(table => {
    const [[title], headings, ...rows] = readRows(table);
    const columns = headings.map((heading, index) => [
      heading,
      rows.map(row => row[index]).join('|'),
    ]);
    return [title, Object.fromEntries(columns)];
  });
  return Object.fromEntries(tables);
}

function readFields(html: string): Record<string, string> {
  const matches = html.matchAll(/<div class="label">(.*?)<\/div>(.*?)<\/td>/gs);
  return Object.fromEntries([...matches].map(([, label, value]) => [label, stripTags(value)]));
}

/** Reads the HTML of a printed form as the text of each sheet's boxes and tables. */
export function readFormSheets(html: string) {
  return html
    .split(/<div class="sheet"[^>]*>/)
    .slice(1)
    .map(sheet => {
      const [gridBody = ''] = listMatches(sheet, /<table class="grid">.*?<tbody>(.*?)<\/tbody>/gs);
      return {
        label: listMatches(sheet, /<div class="sheet-label">(.*?)<\/div>/g)[0],
        fields: readFields(sheet),
        /** The 20 rows of the main table, then its total rows. */
        rows: readRows(gridBody),
        tables: readSummaryTables(sheet),
      };
    });
}

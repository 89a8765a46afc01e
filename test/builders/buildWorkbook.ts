import {escape, mapValues} from 'es-toolkit';
import {strToU8, zipSync} from 'fflate';

const RELATIONSHIP_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
// The second cell format is the built-in date and time.
const STYLES =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

function formatCell(value, address) {
  if (value instanceof Date) {
    const serialNumber = (value - Date.UTC(1899, 11, 30)) / 86_400_000;
    return `<c r="${address}" s="1"><v>${serialNumber}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

function formatRow(values, rowIndex) {
  const cells = values.map((value, index) =>
    formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns the bytes of an .xlsx file. A cell is text, a number or a `Date`. */
export function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="sheet${index}.xml"/>`,
  );
  const entries = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml': STYLES,
  };
  names.forEach((name, index) => {
    entries[`xl/sheet${index}.xml`] =
      `<worksheet><sheetData>${rowsBySheetName[name].map(formatRow).join('')}</sheetData></worksheet>`;
  });
  return zipSync(mapValues(entries, xml => strToU8(xml)));
}

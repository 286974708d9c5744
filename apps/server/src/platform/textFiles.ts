import { isAscii, isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import { decodeBuffer, type SnifferOptions } from 'encoding-sniffer';

/** For `encoding-sniffer`. Text that declares nothing is UTF-8 or Excel's Windows-1252. */
export const sniffing = (bytes: Buffer, declared?: string): SnifferOptions => ({
  transportLayerEncodingLabel: declared,
  defaultEncoding: isUtf8(bytes) && !isAscii(bytes) ? 'utf-8' : 'windows-1252',
  maxBytes: 16_384,
});

export const decodeFile = (bytes: Buffer): string =>
  decodeBuffer(bytes, sniffing(bytes));

/** One list of cells for each row, empty rows included. Throws `CsvError`. */
export function parseCsv(text: string, delimiter: string): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Trimming would swallow the tabs around an empty cell.
    trim: delimiter !== '\t',
  });
}

/** One line with single spaces, and nothing invisible or unstorable. */
export function tidy(text: string): string {
  return text
    .replace(/[\0\u00ad\u200b\u200e\u200f\ufeff\ud800-\udfff]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

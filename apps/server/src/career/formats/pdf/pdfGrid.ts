import { Unreadable, type Grid } from '../../reading/grid';
import { pdfGlyphs } from './glyphs';
import { linesOf, type Line } from './lines';
import { withoutMargins } from './margins';
import { RowCollector } from './rowCollector';

/** A text PDF's tables, rebuilt from where its text is drawn. */
export async function pdfGrid(bytes: Buffer): Promise<Grid> {
  const pages: Line[][] = [];
  for await (const glyphs of pdfGlyphs(bytes)) pages.push(linesOf(glyphs));
  // A scan may carry one line of text: its signature stamp.
  if (pages.every(lines => lines.length < 2))
    throw new Unreadable(
      'El PDF es un escaneo o una imagen y no contiene texto. Descarga el PDF original del portal.'
    );
  const collector = new RowCollector();
  for (const lines of withoutMargins(pages)) collector.addPage(lines);
  return { labels: [], rows: collector.rows };
}

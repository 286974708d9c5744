import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export interface PdfStyle {
  widths: number[];
  size?: number;
  padding?: number;
  align?: 'left' | 'center' | 'right';
  headerAlign?: 'left' | 'center';
  /** 0 is the top of the row, 0.5 its middle and 1 its bottom. */
  valign?: number;
  repeatsHeader?: boolean;
  hasMargins?: boolean;
  pageHeight?: number;
}

export interface PdfTable {
  title?: string;
  rows: string[][];
  after?: string;
}

export function drawPdf(draw: (doc: any) => void, options = {}) {
  const doc = new PDFDocument({ margin: 0, ...options });
  draw(doc);
  doc.end();
  return buffer(doc);
}

/** Tables as a report generator prints them. Each one's first row is its header. */
export function tablesPdf(tables: PdfTable[], style: PdfStyle) {
  const { widths, size = 9, padding = 3, align = 'left', valign = 0 } = style;
  const {
    headerAlign = align,
    repeatsHeader = true,
    hasMargins = true,
    pageHeight = 595,
  } = style;
  return drawPdf(
    doc => {
      let [y, page] = [0, 0];
      const write = (text: string, x: number, top: number) =>
        doc.text(text, x, top, { lineBreak: false });
      const heightOf = (text: string, at: number) =>
        doc.heightOfString(text || ' ', { width: widths[at] - 8 });
      const rowHeight = (cells: string[]) => Math.max(...cells.map(heightOf));

      function newPage() {
        doc.addPage().fontSize(size);
        [y, page] = [80, page + 1];
        if (!hasMargins) return;
        write('Consejería de Educación', 30, 20);
        write('Certificado de servicios prestados', 400, 20);
        write('05/01/2027', 30, pageHeight - 25);
        write('Documento de ejemplo sin validez', 250, pageHeight - 25);
        write(`Página ${page}`, 700, pageHeight - 25);
        doc.save().rotate(-90, { origin: [12, 250] });
        write('Copia auténtica 01/01/2027', 12, 250).restore();
      }

      function drawRow(cells: string[], cellAlign: string) {
        const height = rowHeight(cells);
        let x = 30;
        for (const [at, text] of cells.entries()) {
          const top = y + padding + (height - heightOf(text, at)) * valign;
          doc.text(text, x + 4, top, {
            width: widths[at] - 8,
            align: cellAlign,
          });
          x += widths[at];
        }
        y += height + 2 * padding;
      }

      newPage();
      for (const {
        title,
        rows: [header, ...rows],
        after,
      } of tables) {
        if (y > pageHeight - 170) newPage();
        if (title) write(title, 30, y + 10);
        y += 32;
        drawRow(header, headerAlign);
        for (const cells of rows) {
          if (y + rowHeight(cells) > pageHeight - 70) {
            newPage();
            if (repeatsHeader) drawRow(header, headerAlign);
          }
          drawRow(cells, align);
        }
        if (after) write(after, 34, y + padding);
        y += 20;
      }
    },
    { size: [842, pageHeight], autoFirstPage: false }
  );
}

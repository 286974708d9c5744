import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { TooLarge, Unreadable } from '../../reading/grid';

const MAX_PAGES = 500;

// pdf.js hands fonts over with this method, which Node 20 lacks.
(
  ArrayBuffer.prototype as { transferToFixedLength?: unknown }
).transferToFixedLength ??= function (this: ArrayBuffer, length?: number) {
  return this.slice(0, length);
};

/** A character on the page. `y` is its baseline, and grows down the page. */
export interface Glyph {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  /** The direction it is written in, in degrees. Positions are along it. */
  angle: number;
  /** Numbers the page's text objects. */
  run: number;
}

type Matrix = [number, number, number, number, number, number];
type Shown = number | { unicode: string; width: number; isSpace: boolean };

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

const times = ([a, b, c, d, e, f]: Matrix, m: Matrix): Matrix => [
  a * m[0] + b * m[2],
  a * m[1] + b * m[3],
  c * m[0] + d * m[2],
  c * m[1] + d * m[3],
  e * m[0] + f * m[2] + m[4],
  e * m[1] + f * m[3] + m[5],
];

/** Follows a page's drawing operators. Each method is named after pdf.js's operator. */
class Pen {
  readonly glyphs: Glyph[] = [];
  private state = {
    page: IDENTITY,
    size: 0,
    unit: 0.001,
    leading: 0,
    charGap: 0,
    wordGap: 0,
    stretch: 1,
  };
  private readonly saved: Pen['state'][] = [];
  private line = IDENTITY;
  private advance = 0;
  private run = 0;

  constructor(private readonly unitOf: (font: string) => number) {}

  save = (): unknown => this.saved.push({ ...this.state });
  restore = (): unknown => (this.state = this.saved.pop() ?? this.state);
  transform = (...matrix: Matrix): unknown =>
    (this.state.page = times(matrix, this.state.page));
  paintFormXObjectBegin = (matrix: Matrix | null): unknown => [
    this.save(),
    this.transform(...(matrix ?? IDENTITY)),
  ];
  paintFormXObjectEnd = this.restore;
  setFont = (font: string, size: number): unknown =>
    Object.assign(this.state, { size, unit: this.unitOf(font) });
  setLeading = (leading: number): unknown => (this.state.leading = leading);
  setCharSpacing = (gap: number): unknown => (this.state.charGap = gap);
  setWordSpacing = (gap: number): unknown => (this.state.wordGap = gap);
  setHScale = (percent: number): unknown =>
    (this.state.stretch = percent / 100);
  setTextMatrix = (matrix: Matrix): unknown =>
    ([this.line, this.advance] = [matrix, 0]);
  beginText = (): unknown => [this.run++, this.setTextMatrix(IDENTITY)];
  moveText = (x: number, y: number): unknown =>
    this.setTextMatrix(times([1, 0, 0, 1, x, y], this.line));
  setLeadingMoveText = (x: number, y: number): unknown => [
    this.setLeading(-y),
    this.moveText(x, y),
  ];
  nextLine = (): unknown => this.moveText(0, -this.state.leading);

  showText = (shown: Shown[]): void => {
    const { page, size, unit, charGap, wordGap, stretch } = this.state;
    const [a, b, c, d, x, y] = times(this.line, page);
    const scale = Math.hypot(a, b);
    const [cos, sin] = [a / scale, b / scale];
    const place = {
      y: x * sin - y * cos,
      size: Math.abs(size * (d * cos - c * sin)),
      angle: Math.round((Math.atan2(b, a) * 180) / Math.PI + 360) % 360,
      run: this.run,
    };
    const along = (): number => x * cos + y * sin + this.advance * scale;
    for (const item of shown) {
      if (typeof item === 'number') {
        this.advance -= (item / 1000) * size * stretch;
        continue;
      }
      const left = along();
      this.advance +=
        (item.width * unit * size + charGap + (item.isSpace ? wordGap : 0)) *
        stretch;
      if (place.size > 0)
        this.glyphs.push({
          text: item.unicode,
          left,
          right: along(),
          ...place,
        });
    }
  };
}

/**
 * Each page's characters, in the order they are drawn. The library's own text
 * extraction will not do: it joins the cells of a tightly set table.
 */
export async function* pdfGlyphs(bytes: Buffer): AsyncGenerator<Glyph[]> {
  const { OPS, AnnotationMode } = await getResolvedPDFJS();
  const names = new Map(
    Object.entries(OPS).map(([name, code]) => [code, name as keyof Pen])
  );
  const options = { verbosity: 0, maxImageSize: 1 };
  const pdf = await getDocumentProxy(new Uint8Array(bytes), options).catch(
    (error: Error) => {
      if (error.name !== 'PasswordException') throw error;
      throw new Unreadable(
        'El PDF está protegido con contraseña. Ábrelo y guarda una copia sin ella.'
      );
    }
  );
  try {
    if (pdf.numPages > MAX_PAGES)
      throw new TooLarge(`El PDF tiene más de ${MAX_PAGES} páginas.`);
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { fnArray, argsArray } = await page.getOperatorList({
        annotationMode: AnnotationMode.DISABLE,
      });
      const fonts = page.commonObjs;
      const pen = new Pen(
        font => (fonts.has(font) && fonts.get(font)?.fontMatrix?.[0]) || 0.001
      );
      for (const [index, code] of fnArray.entries())
        (pen[names.get(code)!] as ((...args: unknown[]) => void) | undefined)?.(
          ...(argsArray[index] ?? [])
        );
      yield pen.glyphs;
      page.cleanup();
    }
  } finally {
    await pdf.loadingTask.destroy();
  }
}

import { getDocumentProxy } from 'unpdf';
import { DATES_IN_TEXT } from '../../reading/dates';
import { TooLarge, Unreadable } from '../../reading/grid';
import { tidy } from '../../reading/words';

const MAX_PAGES = 500;

export interface Extent {
  left: number;
  right: number;
}

export interface Piece extends Extent {
  text: string;
  /** Of its baseline, growing down the page. */
  y: number;
  size: number;
  /** When it was drawn. */
  order: number;
}

export interface Line {
  y: number;
  size: number;
  /** From left to right. */
  pieces: Piece[];
  text: string;
}

/** Negative when they are apart. */
export const overlap = (a: Extent, b: Extent): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The library joins tightly set cells, so a date is cut out of its neighbours. */
function cutAtDates(piece: Piece): Piece[] {
  const { text, left, right } = piece;
  const cuts = [...text.matchAll(DATES_IN_TEXT)].flatMap(match => [
    match.index,
    match.index + match[0].length,
  ]);
  const xOf = (index: number): number =>
    left + ((right - left) * index) / text.length;
  return [0, ...cuts]
    .map((from, at) => {
      const to = cuts[at] ?? text.length;
      const part = text.slice(from, to).trim();
      return { ...piece, text: part, left: xOf(from), right: xOf(to) };
    })
    .filter(part => part.text);
}

function toLine(members: Piece[]): Line {
  const runs: Piece[] = [];
  for (const piece of members.sort((a, b) => a.left - b.left)) {
    const last = runs.at(-1);
    const gap = last ? (piece.left - last.right) / piece.size : Infinity;
    // Bold is sometimes faked by drawing the text twice.
    if (last?.text === piece.text && piece.left - last.left < 1) continue;
    if (!last || gap > 0.35 || gap < -0.5) runs.push(piece);
    else {
      last.text += (gap > 0.12 ? ' ' : '') + piece.text;
      last.right = piece.right;
    }
  }
  return {
    y: members[0]!.y,
    size: Math.max(...members.map(piece => piece.size)),
    pieces: runs.flatMap(cutAtDates),
    text: runs.map(run => run.text).join(' '),
  };
}

function toLines(pieces: Piece[]): Line[] {
  const groups: Piece[][] = [];
  for (const piece of pieces.sort((a, b) => a.y - b.y)) {
    const group = groups.at(-1);
    if (group && piece.y - group[0]!.y < 0.3 * piece.size) group.push(piece);
    else groups.push([piece]);
  }
  return groups.map(toLine);
}

/** Each page's lines of text, from the top. */
export async function pdfLines(bytes: Buffer): Promise<Line[][]> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), {
    verbosity: 0,
  }).catch((error: Error) => {
    if (error.name !== 'PasswordException') throw error;
    throw new Unreadable(
      'El PDF está protegido con contraseña. Ábrelo y guarda una copia sin ella.'
    );
  });
  if (pdf.numPages > MAX_PAGES)
    throw new TooLarge(`El PDF tiene más de ${MAX_PAGES} páginas.`);

  const pages: Line[][] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const drawn = items
      .filter(item => 'str' in item)
      .filter(item => tidy(item.str));
    // The way most of the text runs is "across"; the rest is a margin stamp.
    const turns = drawn.map(
      ({ transform: [a, b] }) =>
        (Math.round(Math.atan2(b, a) / (Math.PI / 12)) + 24) % 24
    );
    const across = turns.toSorted((a, b) => a - b)[turns.length >> 1] ?? 0;
    const [cos, sin] = [Math.cos, Math.sin].map(of =>
      of((across * Math.PI) / 12)
    ) as [number, number];
    const pieces = drawn.flatMap(({ str, width, transform }, order) => {
      if (turns[order] !== across) return [];
      const [, , c, d, x, y] = transform as number[] as [
        number,
        number,
        number,
        number,
        number,
        number,
      ];
      const left = x * cos + y * sin;
      const size = Math.abs(d * cos - c * sin) || 1;
      return {
        text: tidy(str),
        left,
        right: left + width,
        y: x * sin - y * cos,
        size,
        order,
      };
    });
    pages.push(toLines(pieces));
    page.cleanup();
  }
  await pdf.loadingTask.destroy();
  return pages;
}

import { tidy } from '../../../platform/textFiles';
import { DATES_IN_TEXT } from '../../../platform/writtenDates';
import type { Glyph } from './glyphs';

export interface Extent {
  left: number;
  right: number;
}

/** Text that is all in one cell. */
export interface Piece extends Extent {
  text: string;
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

/** Gaps, in font sizes: within a word, between words, and in justified text. */
const [LETTER_GAP, WORD_GAP, JUSTIFIED_GAP] = [0.12, 0.36, 8];

/** Negative when they are apart. */
export const overlap = (a: Extent, b: Extent): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** What joins two characters of one cell, or null if they may be in two. */
function joint(
  last: Glyph,
  next: Glyph,
  spaces: Glyph[],
  drawsSpaces: boolean
): string | null {
  const gap = (next.left - last.right) / last.size;
  if (Math.abs(next.y - last.y) > 0.3 * last.size || gap < -0.5) return null;
  const [space, second] = spaces;
  if (!space) {
    if (gap < LETTER_GAP) return '';
    return gap < WORD_GAP && (last.run === next.run || !drawsSpaces)
      ? ' '
      : null;
  }
  if (second) return gap < 2 * WORD_GAP ? ' ' : null;
  const isJustified = last.run === next.run && gap < JUSTIFIED_GAP;
  return isJustified || next.left - space.right < LETTER_GAP * last.size
    ? ' '
    : null;
}

/** Characters in drawing order, as phrases. A space between words is a null. */
function phrasesOf(glyphs: Glyph[]): (Glyph | null)[][] {
  const phrases: (Glyph | null)[][] = [];
  // Some programs leave a gap between words in place of a space.
  const drawsSpaces = glyphs.some(glyph => glyph.text === ' ');
  let spaces: Glyph[] = [];
  for (const glyph of glyphs) {
    // Fixed-width listings draw their rules with characters.
    if (/^[\s|│]*$/.test(glyph.text)) {
      spaces.push(glyph);
      continue;
    }
    const phrase = phrases.at(-1);
    const between = phrase
      ? joint(phrase.at(-1)!, glyph, spaces, drawsSpaces)
      : null;
    if (between === null) phrases.push([glyph]);
    else phrase!.push(...(between ? [null, glyph] : [glyph]));
    spaces = [];
  }
  return phrases;
}

/** In a fixed-width listing a single space may be all that parts two dates. */
function piecesOf(phrase: (Glyph | null)[], order: number): Piece[] {
  const letters = phrase.map(glyph => glyph?.text[0] ?? ' ').join('');
  const cuts = [...letters.matchAll(DATES_IN_TEXT)].flatMap(
    ({ index, 0: date }) => [index, index + date.length]
  );
  return [0, ...cuts].flatMap((from, at) => {
    const part = phrase.slice(from, cuts[at]);
    const [first, last] = [part.find(Boolean), part.findLast(Boolean)];
    if (!first || !last) return [];
    const spelled = part.map(glyph => glyph?.text ?? ' ').join('');
    const text = tidy(
      spelled.replace(/[ﬀ-ﬆ]/g, ligature => ligature.normalize('NFKC'))
    );
    return {
      text,
      left: first.left,
      right: last.right,
      y: first.y,
      size: first.size,
      order,
    };
  });
}

function toLine(members: Piece[]): Line {
  // Bold is sometimes faked by drawing the text twice.
  const pieces = members
    .toSorted((a, b) => a.left - b.left)
    .filter(
      (piece, at, all) =>
        all[at - 1]?.text !== piece.text || piece.left - all[at - 1]!.left > 1
    );
  return {
    y: members[0]!.y,
    size: pieces.reduce((size, piece) => Math.max(size, piece.size), 0),
    pieces,
    text: pieces.map(piece => piece.text).join(' '),
  };
}

/** A page's lines from the top, without what is written across them, such as a margin stamp. */
export function linesOf(glyphs: Glyph[]): Line[] {
  const angles = glyphs.map(glyph => glyph.angle).sort((a, b) => a - b);
  const usual = angles[angles.length >> 1];
  const pieces = phrasesOf(
    glyphs.filter(glyph => glyph.angle === usual)
  ).flatMap(piecesOf);
  const groups: Piece[][] = [];
  for (const piece of pieces.sort((a, b) => a.y - b.y)) {
    const group = groups.at(-1);
    if (group && piece.y - group[0]!.y < 0.3 * piece.size) group.push(piece);
    else groups.push([piece]);
  }
  return groups.map(toLine);
}

/** Lower case, no accents and single spaces: the form in which text is compared. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** All of a teacher's name that other teachers may see. */
export function firstName(displayName: string | null): string {
  return displayName?.trim().split(/\s+/)[0] || 'Docente';
}

/** The text, cut with an ellipsis if it is longer than `maxLength`. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const kept = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${kept.trimEnd()}…`;
}

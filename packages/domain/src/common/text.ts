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

import table from './bodies.json';

export interface Specialty {
  /** Three digits, which mean nothing without their body. */
  code: string;
  name: string;
}

export interface Body {
  code: string;
  name: string;
  specialties: readonly Specialty[];
}

/** The catedrático bodies share the specialties of their teachers' body. */
const CHAIRS = [
  { code: '511', base: '590', name: 'Catedráticos de Enseñanza Secundaria' },
  {
    code: '512',
    base: '592',
    name: 'Catedráticos de Escuelas Oficiales de Idiomas',
  },
  {
    code: '513',
    base: '595',
    name: 'Catedráticos de Artes Plásticas y Diseño',
  },
];

export const BODIES: readonly Body[] = [
  ...table,
  ...CHAIRS.map(({ code, base, name }) => ({
    code,
    name,
    specialties: table.find(body => body.code === base)?.specialties ?? [],
  })),
];

export function findBody(code: string): Body | undefined {
  return BODIES.find(body => body.code === code);
}

export function findSpecialty(
  body: string,
  code: string
): Specialty | undefined {
  return findBody(body)?.specialties.find(each => each.code === code);
}

export function bodyName(code: string): string {
  return findBody(code)?.name ?? code;
}

/** Rare specialties are not listed, and go by their code. */
export function specialtyName(body: string, code: string): string {
  return findSpecialty(body, code)?.name ?? `Especialidad ${code}`;
}

import * as z from 'zod';

const REQUIRED = 'Este campo es obligatorio';

function boundMessage(origin: string, bound: string): string {
  if (origin === 'string') return `Escribe ${bound} caracteres`;
  if (origin === 'array') return `Elige ${bound}`;
  return `Debe ser ${bound}`;
}

function spanishMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return REQUIRED;
  if (issue.code === 'too_small')
    return boundMessage(issue.origin, `como mínimo ${issue.minimum}`);
  if (issue.code === 'too_big')
    return boundMessage(issue.origin, `como máximo ${issue.maximum}`);
  return 'El valor no es válido';
}

z.config({ customError: spanishMessage });

/** zod, with messages that a form can show beside a field. Import it from here. */
export { z };

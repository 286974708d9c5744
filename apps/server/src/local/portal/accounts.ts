import type { PracticeAccount } from '@trayecto/domain/career/sync';
import type { Day } from '@trayecto/domain/common/day';
import type { Facts } from '../../career/reading/identity';
import { changingCareer, permanentCareer, substituteCareer } from './careers';

export const PRACTICE_PASSWORD = 'practica';

export interface PortalAccount {
  description: string;
  career?(today: Day, logins: number): Facts[];
  fault?: 'locked' | 'secondFactor' | 'down' | 'changed' | 'slow';
}

export const ACCOUNTS = new Map<string, PortalAccount>([
  [
    'sustituta',
    {
      description: 'Muchas sustituciones cortas en diez centros',
      career: substituteCareer,
    },
  ],
  [
    'definitivo',
    {
      description: 'Doce cursos seguidos y un destino definitivo',
      career: permanentCareer,
    },
  ],
  [
    'cambiante',
    {
      description: 'Sus registros cambian en cada sincronización',
      career: changingCareer,
    },
  ],
  ['vacia', { description: 'Todavía sin servicios', career: () => [] }],
  ['bloqueada', { description: 'Cuenta bloqueada', fault: 'locked' }],
  [
    'dospasos',
    { description: 'Pide verificación en dos pasos', fault: 'secondFactor' },
  ],
  ['caido', { description: 'El portal está caído', fault: 'down' }],
  [
    'cambiado',
    { description: 'El portal ha cambiado sus páginas', fault: 'changed' },
  ],
  ['lento', { description: 'El portal no llega a responder', fault: 'slow' }],
]);

export const PRACTICE_ACCOUNTS: PracticeAccount[] = [
  ...[...ACCOUNTS].map(([username, { description }]) => ({
    username,
    password: PRACTICE_PASSWORD,
    description,
  })),
  {
    username: 'olvidadizo',
    password: 'equivocada',
    description: 'Contraseña incorrecta',
  },
];

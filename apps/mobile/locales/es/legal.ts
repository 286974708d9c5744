export const legal = {
  title: 'Aviso de independencia',
  summary: 'Fuentes oficiales, privacidad y condiciones',
  learnMore: 'Más información',
  readAll: 'Leer el aviso y las condiciones',
  acceptance:
    'Entiendo que Trayecto no es oficial y acepto el aviso y las condiciones de uso.',
  acceptanceRequired:
    'Marca la casilla para aceptar el aviso y las condiciones de uso.',
  version: 'Versión {{version}}.',
  acceptedAt: 'Aceptaste la versión {{version}} el {{when}}.',
  changedTitle: 'El aviso ha cambiado',
  changedIntro: 'Lee la nueva versión y acéptala para seguir usando Trayecto.',
  accept: 'Aceptar y continuar',
  ifYouDecline: 'Si prefieres no aceptarlo',
} as const;

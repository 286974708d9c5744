export const push = {
  channel: 'Avisos de Trayecto',
  topic: {
    calls: 'Convocatorias',
    drafts: 'Borradores',
    reports: 'Denuncias',
    swaps: 'Permutas',
    messages: 'Mensajes',
    driving: 'Mis rutas',
    bookings: 'Mis reservas',
  },
  several: '{{topic}}: {{count}} avisos nuevos',
  dismiss: 'Cerrar el aviso',
  refused: 'Los avisos están desactivados',
  refusedHint:
    'Trayecto funciona igual, pero no puede avisarte. Toca aquí y permite las notificaciones en los ajustes del teléfono.',
  failed: 'No se han podido activar los avisos',
  failedHint: 'Trayecto funciona igual. Toca aquí para volver a intentarlo.',
  test: 'Enviar un aviso de prueba',
  testTitle: 'Aviso de prueba',
  testBody: 'Así te avisará Trayecto.',
  onPhone:
    'Con la aplicación cerrada, el teléfono decide cuándo buscar avisos: pueden tardar horas.',
  inBrowser: 'En el navegador solo llegan mientras tienes Trayecto abierto.',
} as const;

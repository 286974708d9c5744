export const moderation = {
  block: 'Bloquear',
  blockName: 'Bloquear a {{name}}',
  blockQuestion: '¿Bloquear a {{name}}?',
  blockEffect:
    'No podréis escribiros ni veréis vuestras ofertas. No le enviaremos ningún aviso. Puedes deshacerlo en Ajustes.',
  blocked: 'Has bloqueado a {{name}}.',
  unblock: 'Desbloquear',
  unblockName: 'Desbloquear a {{name}}',
  unblocked: 'Has desbloqueado a {{name}}.',
  blockedTitle: 'Personas bloqueadas',
  blockedSince: 'Desde el {{day}}',
  noBlocks: 'No has bloqueado a nadie',
  noBlocksMessage:
    'Puedes bloquear a alguien desde su oferta o desde vuestra conversación.',

  report: { offer: 'Denunciar la oferta', message: 'Denunciar el mensaje' },
  reportHint: 'Lo revisará el equipo de edición',
  commonReasons: 'Motivos frecuentes',
  reasons: {
    abuse: 'Insultos o acoso',
    spam: 'Publicidad',
    false: 'Datos falsos',
    money: 'Pide dinero',
  },
  reason: 'Motivo',
  reportPrivacy:
    'El equipo de edición verá solo lo que denuncias y el motivo, sin tu nombre.',
  sendReport: 'Enviar denuncia',
  reported: 'Denuncia enviada. Gracias por avisar.',

  reportsTitle: 'Denuncias',
  shelves: {
    label: 'Estado',
    open: 'Pendientes',
    resolved: 'Resueltas',
    suspended: 'Suspensiones',
  },
  empty: {
    open: 'No hay denuncias pendientes',
    resolved: 'No hay denuncias resueltas',
    suspended: 'No hay cuentas suspendidas',
  },
  emptyMessage: 'Recibirás un aviso cuando alguien denuncie algo.',
  target: { offer: 'Oferta de {{name}}', message: 'Mensaje de {{name}}' },
  reasonGiven: 'Motivo: {{reason}}',
  reasonGone: 'Quien denunció ha eliminado su cuenta.',
  reportCount: '{{count}} denuncias a esta cuenta',
  status: {
    dismissed: 'Descartada',
    removed: 'Oferta retirada',
    suspended: 'Cuenta suspendida',
    reinstated: 'Suspensión levantada',
  },
  verdicts: {
    dismissed: { label: 'Descartar', done: 'Denuncia descartada.' },
    removed: {
      label: 'Retirar la oferta',
      question: '¿Retirar la oferta de {{name}}?',
      effect: 'Dejará de verse. Sus conversaciones se podrán seguir leyendo.',
      done: 'Oferta retirada.',
    },
    suspended: {
      label: 'Suspender la cuenta',
      question: '¿Suspender la cuenta de {{name}}?',
      effect:
        'Se cerrarán sus sesiones, no podrá entrar y se retirará lo que haya publicado. Podrás levantar la suspensión.',
      done: 'Cuenta suspendida.',
    },
    reinstated: {
      label: 'Levantar la suspensión',
      done: 'Ya puede volver a entrar.',
    },
  },
} as const;

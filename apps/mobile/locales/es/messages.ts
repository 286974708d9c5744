export const messages = {
  title: 'Mensajes',
  conversation: 'Conversación',
  empty: 'Aún no tienes conversaciones',
  emptyMessage:
    'Escribe a otro docente desde su oferta de permuta o desde un viaje.',
  findSwaps: 'Buscar permutas',
  unread: '{{count}} sin leer',
  tabUnread: 'Mensajes, {{count}} sin leer',
  manyUnread: '99+',
  noMessages: 'Aún no hay mensajes',
  you: 'Tú: ',
  draft: 'Borrador: ',

  subject: { swap: 'Permuta', route: 'Viaje' },
  ended: {
    swap: 'Esta oferta ya no está activa',
    route: 'Este viaje ya no está activo',
  },
  options: 'Opciones',
  howToReport: 'Para denunciar un mensaje, tócalo en la conversación.',

  start: 'Saluda a {{name}}',
  startMessage:
    'Solo verá tu nombre de pila. No compartas contraseñas ni datos del alumnado.',
  suggestions: {
    swap: {
      first: 'Hola, me interesa tu permuta. ¿Sigue en pie?',
      second: 'Hola, ¿me cuentas cómo es tu centro?',
      third: 'Hola, ¿tu destino es definitivo?',
    },
    route: {
      first: 'Hola, te escribo por el viaje al centro.',
      second: 'Hola, ¿dónde quedamos exactamente?',
      third: 'Hola, ¿te viene bien la hora de salida?',
    },
  },

  box: 'Mensaje',
  boxPlaceholder: 'Escribe un mensaje',
  send: 'Enviar',
  offline: 'Sin conexión. Tu borrador queda guardado.',
  length: '{{length}} de {{max}} caracteres',
  tooLong: 'Es demasiado largo: {{length}} de {{max}} caracteres',
  older: 'Ver mensajes anteriores',
  toNewest: 'Ir al último mensaje',
  newBelow: 'Mensajes nuevos',
  sending: 'Enviando',
  sent: 'Enviado',
  failed: 'No se ha enviado',
  discardQuestion: '¿Descartar el mensaje?',
  discardMessage: 'Se borrará lo que escribiste.',
  closed: {
    blocked_by_me: 'Has bloqueado a {{name}}. No podéis escribiros.',
    blocked_by_other: 'Ya no puedes escribir en esta conversación.',
    member_gone:
      'Esta persona ha eliminado su cuenta. Puedes seguir leyendo la conversación.',
  },
} as const;

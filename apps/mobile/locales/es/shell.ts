export const shell = {
  appName: 'Trayecto',
  tagline: 'Tu carrera docente, tus permutas y tus viajes al centro',
  greeting: '¡Hola, {{name}}!',
  notFound: 'Esta página no existe',
  notFoundMessage: 'Puede que el enlace esté incompleto o haya caducado.',
  goHome: 'Ir al inicio',
  tabLabel: '{{name}}, pestaña',
  tabs: {
    index: 'Inicio',
    career: 'Carrera',
    swaps: 'Permutas',
    messages: 'Mensajes',
    more: 'Más',
  },
  more: {
    rides: { title: 'Viajes', description: 'Comparte coche hasta tu centro' },
    calls: {
      title: 'Convocatorias',
      description: 'Oposiciones, bolsas y adjudicaciones',
    },
    calendar: {
      title: 'Calendario',
      description: 'Festivos y puentes de tu provincia',
    },
    news: { title: 'Noticias', description: 'Avisos de la consejería' },
    settings: { title: 'Ajustes', description: 'Cuenta, avisos y aspecto' },
    editor: {
      title: 'Edición',
      description: 'Borradores, festivos y denuncias',
    },
  },
} as const;

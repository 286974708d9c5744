import { DISCLAIMER } from './disclaimer';
import type { LegalSection, LegalText, Operator } from './schemas';

function operatorSection(operator: Operator | null): LegalSection {
  return {
    id: 'operator',
    title: 'Quién gestiona esta copia',
    paragraphs: operator
      ? [
          `Responsable: ${operator.name}.`,
          `Para cualquier duda, queja o solicitud sobre tus datos: ${operator.contact}`,
        ]
      : [
          'Esta copia no indica responsable: es una copia de prueba, o todavía no se ha conectado a su servidor. No introduzcas datos reales hasta que aparezca aquí quién la gestiona.',
        ],
  };
}

const SECTIONS: LegalSection[] = [
  {
    id: 'not-official',
    title: 'Lo que Trayecto no es',
    paragraphs: [
      'No es el Portal Docente, Séneca ni SIPRI, y no sustituye a ninguno. Desde aquí no se presenta ninguna solicitud ni se participa en ninguna convocatoria.',
      'Tu total de días es un cálculo orientativo y no un certificado. Solo tu hoja de servicios oficial acredita tu tiempo de servicio.',
      'Encontrar una permuta no la concede: debe autorizarla la Administración.',
      'Una convocatoria, una noticia o un festivo pueden llegar tarde o con errores. Comprueba siempre los plazos en la fuente oficial.',
    ],
  },
  {
    id: 'sources',
    title: 'Fuentes oficiales',
    paragraphs: ['Si algo no coincide, vale lo que diga la fuente oficial.'],
    links: [
      {
        label: 'Portal Docente: hoja de servicios',
        url: 'https://www.juntadeandalucia.es/educacion/portaldocente/',
      },
      {
        label: 'SIPRI: vacantes y sustituciones',
        url: 'https://sipri.juntadeandalucia.es/sipri/plazas/plaza',
      },
      {
        label: 'BOJA: convocatorias y fiestas locales',
        url: 'https://www.juntadeandalucia.es/boja/',
      },
      {
        label: 'BOE: festivos y normativa de permutas',
        url: 'https://www.boe.es/',
      },
      {
        label: 'Datos abiertos: directorio de centros',
        url: 'https://www.juntadeandalucia.es/datosabiertos/portal/',
      },
    ],
  },
  {
    id: 'credentials',
    title: 'Tu usuario y contraseña del portal',
    paragraphs: [
      'Al sincronizar viajan una sola vez, cifrados, al servidor de Trayecto. El servidor hace un único intento de acceso al portal, lee tus páginas de servicios y los descarta. No quedan en la base de datos ni en los registros.',
      'Solo si activas «Recordar» se guardan en el almacén seguro de tu teléfono, después de una sincronización correcta. Se borran al pulsar «Olvidar», al cerrar sesión y si el portal los rechaza. En el navegador nunca se guardan.',
      'Esa contraseña también abre tu correo y los expedientes de tu alumnado, y el servidor la tiene en memoria mientras sincroniza. Si prefieres no entregarla, importa tu hoja de servicios: el archivo se lee y no se conserva.',
    ],
  },
  {
    id: 'data',
    title: 'Qué datos se guardan',
    paragraphs: [
      'Tu correo, una huella irreversible de tu contraseña de Trayecto (o tu identificador de Google), tus sesiones, tu perfil y la versión y fecha de tu aceptación de este aviso.',
      'Lo que añades: registros de servicio, resultados de tus sincronizaciones, oferta de permuta, rutas, reservas, mensajes, bloqueos y denuncias, además de tus avisos, el identificador de avisos de tu dispositivo y contadores temporales que frenan los abusos. Lo que has leído solo se anota en tu dispositivo.',
      'Otros docentes ven tu nombre de pila, lo que publicas y lo que les escribes; nunca tu correo ni tu historial. Si activas la orientación de una permuta, ven solo si se cumple cada condición. El equipo de edición solo ve un mensaje si alguien lo denuncia.',
      'Tu ubicación solo se usa cuando pulsas «Cerca de mí» y no se guarda. En el teléfono, el mapa lo sirve Apple o Google. No hay publicidad ni analítica. Puedes descargar tus datos en Ajustes, con «Descargar mis datos».',
    ],
  },
  {
    id: 'deletion',
    title: 'Cómo eliminar tu cuenta',
    paragraphs: [
      'En la aplicación, o en su versión web sin instalar nada: inicia sesión y abre Más, Ajustes, «Eliminar mi cuenta». Si no puedes entrar, escribe a quien gestiona esta copia desde el correo de tu cuenta.',
      'Se borran al momento tu perfil, tus registros, tu oferta, tus rutas y tus reservas. Los mensajes que enviaste quedan en la conversación de la otra persona a nombre de «Usuario eliminado», y las denuncias que hiciste, sin tu nombre ni tu motivo. Las copias de seguridad conservan tus datos hasta que se renuevan.',
    ],
  },
  {
    id: 'terms',
    title: 'Condiciones de uso',
    paragraphs: [
      'Trayecto es para docentes mayores de edad. Usa solo tu propia cuenta y tus propias credenciales del portal, y publica datos ciertos.',
      'No se admiten el acoso, los insultos, la publicidad, la suplantación, los datos de alumnos o de terceros ni pedir u ofrecer dinero por una permuta. Puedes bloquear a cualquier persona y denunciar una oferta o un mensaje; el equipo de edición puede retirar ofertas y suspender cuentas.',
      'Los viajes son acuerdos entre particulares para compartir gastos, sin ánimo de lucro. Trayecto no cobra, no presta el transporte y no comprueba permisos ni seguros.',
      'El servicio se ofrece tal cual y puede interrumpirse. Si este aviso cambia, te pediremos que lo aceptes; si no lo haces, podrás descargar tus datos, eliminar tu cuenta o cerrar sesión.',
    ],
  },
  {
    id: 'credits',
    title: 'Créditos de los datos',
    paragraphs: [
      'Festivos: Agencia Estatal Boletín Oficial del Estado; datos adaptados.',
      'Fiestas locales: BOJA, recopiladas por https://elcalendariolaboral.es/datos/ (CC BY 4.0).',
      'Centros: Junta de Andalucía, directorio de centros docentes (CC BY 4.0).',
      'Municipios y límites: INE e IGN/CNIG (CC BY 4.0); coordenadas de GeoNames (CC BY 4.0).',
    ],
  },
];

/** The one text behind the app's legal page and the public `/legal`. */
export function legalText(operator: Operator | null): LegalText {
  return { ...DISCLAIMER, sections: [operatorSection(operator), ...SECTIONS] };
}

export const swaps = {
  viewsLabel: 'Qué ver',
  views: { matches: 'Coincidencias', chains: 'Cadenas', all: 'Todas' },
  matchesLabel_one: 'coincidencia de permuta',
  matchesLabel_other: 'coincidencias de permuta',
  seeAll: 'Ver todas las ofertas',
  contact: 'Contactar con {{name}}',
  or: '{{first}} o {{last}}',
  kind: {
    definitive: 'Destino definitivo',
    substitute: 'Interinidad de un curso',
  },
  invite: {
    title: 'Publica una vez y te avisamos',
    message:
      'Di dónde estás y adónde quieres ir. Buscamos a quien quiere hacer el camino contrario.',
    publish: 'Publicar mi oferta',
  },
  empty: {
    matches: 'Aún no hay coincidencias',
    matchesMessage:
      'Aparecerán aquí en cuanto alguien publique el camino contrario al tuyo. Mientras, prueba con una cadena.',
    seeHelp: 'Mira las cadenas y qué provincias te darían alguna.',
    seeChains: 'Buscar cadenas',
    paused: 'Tu oferta está en pausa',
    pausedMessage:
      'Nadie la ve. Reanúdala para volver a tener coincidencias y cadenas.',
    offers: 'No hay ofertas',
    offersMessage: 'Nadie más ha publicado todavía. Cuéntaselo a tu claustro.',
    filteredMessage:
      'Ninguna oferta cumple estos filtros. Prueba a quitar alguno.',
  },
  filter: {
    title: 'Filtrar ofertas',
    province: 'Provincia del puesto',
    target: 'Provincia a la que quiere ir',
    any: 'Cualquiera',
    apply: 'Ver ofertas',
    clear: 'Quitar filtros',
    mySpecialty: 'Solo mi especialidad',
    inProvince: 'En {{province}}',
    wants: 'Quiere ir a {{province}}',
  },
  offer: {
    title: 'Oferta de permuta',
    match: 'Coincide',
    why: 'Está en {{theirs}} y quiere ir a {{mine}}: justo al revés que tú.',
    whyWithin: 'Los dos queréis cambiar de centro dentro de {{mine}}.',
    wants: 'Quiere ir a {{provinces}}',
    updated: 'Actualizada {{when}}',
    bilingual: 'Bilingüe',
    otherKind: 'Su puesto es de otro tipo que el tuyo.',
    otherLanguage: 'Solo uno de los dos puestos es bilingüe.',
    closer: 'Te acerca {{km}} km a {{town}}',
    farther: 'Te aleja {{km}} km de {{town}}',
    distance: 'A {{km}} km de {{town}}',
    inTown: 'En {{town}}, donde quieres estar',
    post: 'Puesto actual',
    desired: 'Provincias deseadas',
    note: 'Nota',
    safety: 'Denunciar o bloquear',
    gone: 'Esta oferta ya no está disponible',
    goneMessage: 'Puede que se haya pausado o que ya haya encontrado permuta.',
    backToSwaps: 'Ir a Permutas',
  },
  outlook: {
    hintsTitle: 'Amplía tu búsqueda',
    add_one: 'Añade {{province}}: {{n}} coincidencia más',
    add_other: 'Añade {{province}}: {{n}} coincidencias más',
    added: 'Has añadido {{province}} a tu oferta',
    full: 'Ya tienes cinco provincias: cambia una por esta.',
    mapTitle: 'Quién quiere ir a {{province}}',
    mapCaption:
      'Ofertas de {{specialty}} que te pueden servir, según dónde están. El aro marca tu provincia.',
    mapEmpty:
      'Todavía ninguna oferta de {{specialty}} que te sirva pide {{province}}.',
    offers_one: '{{n}} oferta',
    offers_other: '{{n}} ofertas',
  },
  chains: {
    lengthLabel: 'Personas en la cadena',
    length3: 'De tres',
    length4: 'De cuatro',
    caution:
      'Antes de comprometerte, la Administración debe confirmar que admite cadenas.',
    youMove: 'Tú vas a {{place}}',
    moves: '{{name}} va a {{place}}',
    toPostOf: 'Al puesto de {{name}}',
    toYours: 'A tu puesto',
    empty: 'No hay cadenas de este tamaño',
    emptyMessage:
      'Prueba con el otro tamaño o añade alguna provincia a tu oferta.',
  },
  eligibility: {
    title: '¿Podríais permutar?',
    verdict: {
      met: 'Se cumple',
      not_met: 'No se cumple',
      unknown: 'Sin confirmar',
    },
    condition: {
      bothDefinitive: 'Ambos tenéis destino definitivo',
      twoYearsInPost: 'Lleváis al menos 2 años en él',
      serviceGap: 'Vuestros años de servicio no difieren en más de 5',
      noSwapInTenYears: 'No habéis permutado en los últimos 10 años',
      tenYearsToRetirement: 'Os faltan al menos 10 años para jubilaros',
      sameNature: 'Los puestos son de igual naturaleza',
      authorisation: 'La Administración lo autoriza',
      bothSubstitutes: 'Ambos sois interinos',
      sameSpecialty: 'Mismo cuerpo y especialidad',
      noSwapThisSchoolYear: 'No habéis permutado este curso',
    },
    source: 'Fuente: {{source}}.',
    caveat: {
      definitive:
        'Es una orientación, a partir de resúmenes sindicales y de lo que declara cada uno. Confírmalo con la Administración.',
      substitute:
        'Es una orientación, a partir de resúmenes sindicales y de lo que declara cada uno. Hoy rige una orden de 2020 que puede diferir: confírmalo con la Administración.',
    },
    optIn: 'Activa la orientación en tu oferta',
    optInMessage:
      'Se comprueba cuando los dos la tenéis activada en una oferta activa. Solo se muestra el resultado.',
    noHistory: 'Faltan tus años de servicio',
    noHistoryMessage:
      'Añade o sincroniza tu carrera y vuelve a guardar tu oferta.',
  },
  mine: {
    title: 'Mi oferta',
    status: { active: 'Activa', paused: 'En pausa', closed: 'Cerrada' },
    explained: {
      active:
        'Otros docentes la ven con tu nombre de pila. Si no la tocas, se pausará el {{day}}.',
      paused:
        'Nadie la ve hasta que la reanudes. Tus conversaciones siguen abiertas.',
      closed: 'Nadie la ve. Puedes volver a publicarla cuando quieras.',
    },
    done: {
      active: 'Tu oferta está activa',
      paused: 'Oferta pausada',
      closed: 'Oferta cerrada',
    },
    route: 'De {{from}} a {{to}}',
    edit: 'Editar oferta',
    pause: 'Pausar',
    resume: 'Reanudar',
    close: 'Cerrar oferta',
    reopen: 'Volver a publicar',
    closeTitle: '¿Cerrar tu oferta?',
    closeMessage: 'Dejará de mostrarse. Tus conversaciones se conservan.',
    stillLooking: '¿Sigues buscando?',
    due: 'Llevas meses sin tocar tu oferta. Si no la renuevas, se pausará el {{day}}.',
    lapsed: 'Tu oferta se ha pausado tras 180 días sin cambios.',
    renew: 'Sí, renovar mi oferta',
    removed: 'Oferta retirada',
    removedMessage:
      'El equipo de edición la retiró por incumplir las condiciones de uso. Corrige su texto para publicarla de nuevo.',
    private: 'Solo lo ves tú',
    wanted: 'Quieres estar cerca de',
    guidance: 'Orientación sobre requisitos',
    guidanceOff: 'Desactivada',
    guidanceNoYears:
      'Activada, sin años de servicio: tu carrera estaba vacía al guardar',
    guidanceYears_one:
      'Activada, con 1 año completo de servicio. Se recalcula si guardas a partir del {{day}}.',
    guidanceYears_other:
      'Activada, con {{count}} años completos de servicio. Se recalculan si guardas a partir del {{day}}.',
  },
  form: {
    newTitle: 'Publicar oferta',
    publish: 'Publicar',
    published: 'Oferta publicada',
    saved: 'Oferta guardada',
    destination: 'Adónde quieres ir',
    desiredHint:
      'De 1 a 5. Vale también la tuya, si quieres cambiar de centro en ella.',
    tooMany: 'Elige como máximo 5 provincias',
    otherProvince: 'Añadir otra provincia',
    wanted: 'Quiero estar cerca de (opcional)',
    wantedHint:
      'Un municipio. Ordena tus coincidencias por cercanía y nadie más lo ve.',
    post: 'Tu puesto',
    kind: 'Tipo de puesto',
    postHint: 'El centro o el puesto. Lo verán otros docentes.',
    municipality: 'Municipio del puesto (opcional)',
    bilingual: 'Es un puesto bilingüe',
    note: 'Nota (opcional)',
    noteHint:
      'Horario, grupos, transporte… No escribas tu teléfono ni tu correo.',
    requirements: 'Requisitos',
    optIn: 'Comprobar los requisitos con cada oferta',
    optInHint:
      'Usa tus respuestas y los años completos de tu carrera. Quien también lo active verá solo si cada requisito se cumple entre los dos; nunca tus fechas, tu total ni tu edad.',
    fact: {
      twoYearsInPost: '¿Llevas al menos 2 años en tu destino?',
      noSwapInTenYears:
        '¿Han pasado 10 años desde tu última permuta, o nunca has permutado?',
      tenYearsToRetirement: '¿Te faltan al menos 10 años para jubilarte?',
      noSwapThisSchoolYear: '¿Sería tu primera permuta de este curso?',
    },
    yes: 'Sí',
    no: 'No',
    unsaid: 'Sin indicar',
  },
} as const;

import type { Messages } from '../types';

export const gifts: Messages<'gifts'> = {
  add: 'Añadir un regalo',
  edit: 'Editar regalo',
  reserved: 'Reservado',
  free: 'Disponible',
  summary: {
    one: 'Reservado: %{reserved} de %{count} regalo',
    other: 'Reservados: %{reserved} de %{count} regalos',
  },
  empty: {
    title: 'Aún no hay regalos',
    message: 'Anota lo que te gustaría y comparte el enlace con tus invitados.',
  },
  field: { title: 'Título', note: 'Nota (opcional)', price: 'Precio (opcional)', url: 'Enlace (opcional)' },
  error: {
    title: 'Escribe un título.',
    price: 'Escribe solo un número, como 45 o 12,50.',
    priceAmbiguous: '«%{text}» se puede leer de dos formas. Escribe %{whole} o usa dos decimales.',
    priceHigh: 'El precio máximo es %{limit}.',
    url: 'Escribe una dirección web, como https://example.com/tetera.',
    urlLong: 'Un enlace tiene %{limit} caracteres como máximo.',
  },
  reservedHint: 'Un invitado ha reservado este regalo. Seguirá reservado aunque lo cambies.',
  release: {
    action: 'Liberar este regalo',
    title: '¿Liberar «%{title}»?',
    message:
      'Otro invitado podrá reservarlo. No se avisará a quien lo reservó, así que hazlo solo si no lo va a llevar.',
  },
  delete: {
    action: 'Eliminar regalo',
    title: '¿Eliminar «%{title}»?',
    message: 'No se puede deshacer.',
    reserved: 'Un invitado lo ha reservado y quizá ya lo compró. No se le avisará.',
  },
  share: {
    title: 'Comparte con tus invitados',
    message:
      'Los invitados reservan en un navegador, sin nombre ni cuenta. Solo salen de este dispositivo el nombre del evento y los regalos.',
    action: 'Compartir la lista',
    again: 'Compartir de nuevo',
    forget: 'Olvidar este enlace',
    dropTitle: '¿Renunciar al enlace anterior?',
    dropMessage:
      'Este dispositivo olvidará su clave. Si la lista sigue en línea, ya no podrás cambiarla, borrarla ni ver sus reservas.',
  },
  link: {
    title: 'Enlace para tus invitados',
    copy: 'Copiar',
    copied: 'Enlace copiado',
    send: 'Enviar',
    open: 'Abrir',
    failed: 'No ha funcionado. Selecciona el enlace y cópialo.',
    network: 'Este enlace solo funciona en esta red.',
    device: 'Este enlace solo funciona en este dispositivo, no en el resto de la red ni en internet.',
  },
  refresh: 'Actualizar',
  state: {
    unsent: 'Algunos cambios aún no han llegado a tus invitados.',
    unsharing: 'El enlace funciona hasta que la lista deje de compartirse.',
    checked: 'Última actualización: %{time}',
  },
  unshare: {
    action: 'Dejar de compartir',
    title: '¿Dejar de compartir esta lista?',
    message: 'El enlace dejará de funcionar. Tus regalos y sus reservas se quedan en este dispositivo.',
    pendingTitle: 'Aún se comparte: el enlace sigue funcionando',
    pendingMessage: '%{reason}. La app seguirá intentándolo mientras esté abierta.',
    cancel: 'Seguir compartiendo',
  },
  removal: {
    title: '«%{event}» tiene una lista de regalos compartida',
    message:
      'Si dejas de compartirla, se borra del servidor ahora o en cuanto haya conexión. Si la dejas en línea, necesitarás una copia de seguridad para cambiarla o borrarla.',
    keep: 'Dejarla en línea',
  },
  conflict: {
    renamed: 'La lista compartida tiene otro título',
    changed: '«%{title}» es distinto en la lista compartida',
    versions: 'Para los invitados: %{theirs}. Aquí: %{ours}.',
    quoted: '«%{text}»',
    blank: 'nada',
    takeTheirs: 'Mantener lo que ven',
    sendOurs: 'Usar lo mío',
    onlyHere: '«%{title}» no está en la lista compartida',
    onlyHereMessage: 'Puede que se eliminara en otro dispositivo o después de una copia de seguridad.',
    putBack: 'Ponerlo en la lista',
    deleteHere: 'Eliminarlo de aquí',
    onlyThere: 'Los invitados aún ven «%{title}»',
    reservedThere: 'Ya no está aquí, pero un invitado lo ha reservado y quizá ya lo compró.',
    changedThere: 'Ya no está aquí, pero puede que se cambiara en otro dispositivo.',
    keep: 'Mantener en la lista',
    remove: 'Quitar de la lista',
    waiting: { one: 'Tus cambios esperan tu respuesta.', other: 'Tus cambios esperan %{count} respuestas.' },
  },
  notice: {
    noServer: {
      title: 'Compartir no está configurado',
      message: 'Esta versión de la app no tiene servidor de regalos. Puedes seguir llevando tu lista aquí.',
    },
    badAddress: {
      title: 'Compartir no está configurado',
      message: 'Esta versión de la app necesita un servidor de regalos cuya dirección empiece por https://.',
    },
    offline: {
      title: 'No tienes conexión',
      message: 'Para compartir y actualizar hace falta conexión. Puedes seguir editando tus regalos.',
    },
    unreachable: {
      title: 'No se puede conectar con el servidor de regalos',
      message:
        'No podrás compartir ni actualizar hasta que responda. Tus regalos siguen en este dispositivo.',
    },
    timeout: {
      title: 'El servidor de regalos ha tardado demasiado',
      message: 'No ha respondido en 10 segundos. Tus regalos no han cambiado.',
    },
    busy: {
      title: 'El servidor de regalos está ocupado',
      message: 'Ha recibido demasiadas solicitudes de esta red. Inténtalo más tarde.',
    },
    refused: {
      title: 'El servidor de regalos no ha aceptado la lista',
      message: 'Tus regalos no han cambiado. Si vuelve a pasar, avisa a quien gestione el servidor.',
    },
    dailyLimit: {
      title: 'Esta red ha llegado a su límite de hoy',
      message:
        'Tus cambios se quedan aquí hasta mañana o hasta que cambies de red. Los invitados pueden seguir reservando.',
    },
    serverFull: {
      title: 'El servidor de regalos está lleno',
      message:
        'Tus cambios se quedan aquí y los invitados pueden seguir reservando. Avisa a quien gestione el servidor.',
    },
    tooLarge: {
      title: 'La lista compartida no cabe aquí',
      message:
        'Con sus regalos, este evento superaría sus límites. Elimina algunos de los regalos que añadiste.',
    },
    notSaved: {
      title: 'Este dispositivo no ha podido guardar',
      message: 'La lista compartida no ha cambiado. Libera espacio e inténtalo de nuevo.',
    },
    notYours: {
      title: 'Ya no puedes editar esta lista',
      message:
        'El servidor ha rechazado la clave de este dispositivo. Puedes compartir tus regalos con un enlace nuevo.',
    },
    gone: {
      title: 'Esta lista ya no está en el servidor',
      message:
        'Compártela de nuevo para obtener otro enlace. Los regalos reservados aquí seguirán reservados.',
    },
    removalNotSaved:
      'Este dispositivo no ha podido guardar la clave de la lista, así que el evento se conserva. Libera espacio e inténtalo de nuevo.',
  },
};

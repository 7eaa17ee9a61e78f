import type { Messages } from '../types';

export const gifts: Messages<'gifts'> = {
  add: 'Ajouter un cadeau',
  edit: 'Modifier le cadeau',
  reserved: 'Réservé',
  free: 'Disponible',
  summary: {
    one: 'Réservé : %{reserved} sur %{count} cadeau',
    other: 'Réservés : %{reserved} sur %{count} cadeaux',
  },
  empty: {
    title: 'Pas encore de cadeaux',
    message: 'Notez ce qui vous ferait plaisir, puis envoyez le lien à vos invités.',
  },
  field: { title: 'Titre', note: 'Note (facultatif)', price: 'Prix (facultatif)', url: 'Lien (facultatif)' },
  error: {
    title: 'Saisissez un titre.',
    price: 'Saisissez un simple nombre, comme 45 ou 12,50.',
    priceAmbiguous: '« %{text} » peut se lire de deux façons. Écrivez %{whole}, ou mettez deux décimales.',
    priceHigh: 'Un prix ne dépasse pas %{limit}.',
    url: 'Saisissez une adresse web, comme https://example.com/theiere.',
    urlLong: 'Un lien compte %{limit} caractères au plus.',
  },
  reservedHint: 'Un invité a réservé ce cadeau. Il reste réservé si vous le modifiez.',
  release: {
    action: 'Libérer ce cadeau',
    title: 'Libérer « %{title} » ?',
    message:
      'Un autre invité pourra le réserver. La personne qui l’a réservé ne sera pas prévenue : ne le faites que si elle ne l’apporte pas.',
  },
  delete: {
    action: 'Supprimer le cadeau',
    title: 'Supprimer « %{title} » ?',
    message: 'Cette action est définitive.',
    reserved: 'Un invité l’a réservé et l’a peut-être acheté. Il ne sera pas prévenu.',
  },
  share: {
    title: 'Partager avec vos invités',
    message:
      'Les invités réservent dans un navigateur, sans nom ni compte. Seuls le nom de l’événement et les cadeaux quittent cet appareil.',
    action: 'Partager la liste',
    again: 'Partager à nouveau',
    forget: 'Oublier ce lien',
    dropTitle: 'Abandonner l’ancien lien ?',
    dropMessage:
      'Cet appareil oubliera sa clé. Si la liste est encore en ligne, vous ne pourrez plus la modifier, la retirer ni voir ses réservations.',
  },
  link: {
    title: 'Lien pour vos invités',
    copy: 'Copier',
    copied: 'Lien copié',
    send: 'Envoyer',
    open: 'Ouvrir',
    failed: 'Cela n’a pas fonctionné. Sélectionnez le lien et copiez-le.',
    network: 'Ce lien ne fonctionne que sur ce réseau.',
    device: 'Ce lien ne fonctionne que sur cet appareil, pas sur le reste du réseau ni sur Internet.',
  },
  refresh: 'Actualiser',
  state: {
    unsent: 'Certaines modifications ne sont pas encore en ligne.',
    unsharing: 'Le lien fonctionne tant que le partage n’est pas arrêté.',
    checked: 'Dernière actualisation : %{time}',
  },
  unshare: {
    action: 'Arrêter le partage',
    title: 'Arrêter de partager cette liste ?',
    message: 'Le lien ne fonctionnera plus. Vos cadeaux et leurs réservations restent sur cet appareil.',
    pendingTitle: 'Partage pas encore arrêté : le lien fonctionne toujours',
    pendingMessage: '%{reason}. L’app réessaie tant qu’elle est ouverte.',
    cancel: 'Continuer à partager',
  },
  removal: {
    title: '« %{event} » a une liste de cadeaux partagée',
    message:
      'Arrêter le partage la retire du serveur, maintenant ou dès qu’il sera joignable. Si vous la laissez en ligne, il faudra une sauvegarde pour la modifier ou la retirer.',
    keep: 'La laisser en ligne',
  },
  conflict: {
    renamed: 'La liste partagée a un autre titre',
    changed: '« %{title} » diffère dans la liste partagée',
    versions: 'Chez les invités : %{theirs}. Ici : %{ours}.',
    quoted: '« %{text} »',
    blank: 'rien',
    takeTheirs: 'Garder leur version',
    sendOurs: 'Utiliser la mienne',
    onlyHere: '« %{title} » n’est pas dans la liste partagée',
    onlyHereMessage: 'Il a pu être supprimé sur un autre appareil, ou depuis une sauvegarde.',
    putBack: 'Le mettre dans la liste',
    deleteHere: 'Le supprimer ici',
    onlyThere: 'Les invités voient encore « %{title} »',
    reservedThere: 'Il n’est plus ici, mais un invité l’a réservé et l’a peut-être acheté.',
    changedThere: 'Il n’est plus ici, mais il a pu être modifié sur un autre appareil.',
    keep: 'Garder dans la liste',
    remove: 'Retirer de la liste',
    waiting: {
      one: 'Vos modifications attendent votre réponse.',
      other: 'Vos modifications attendent %{count} réponses.',
    },
  },
  notice: {
    noServer: {
      title: 'Le partage n’est pas configuré',
      message:
        'Cette version de l’app n’a pas de serveur de cadeaux. Vous pouvez tout de même tenir votre liste ici.',
    },
    badAddress: {
      title: 'Le partage n’est pas configuré',
      message:
        'Cette version de l’app a besoin d’un serveur de cadeaux dont l’adresse commence par https://.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message:
        'Le partage et l’actualisation demandent une connexion. Vous pouvez toujours modifier vos cadeaux.',
    },
    unreachable: {
      title: 'Le serveur de cadeaux est injoignable',
      message:
        'Le partage et l’actualisation reprendront quand il répondra. Vos cadeaux restent sur cet appareil.',
    },
    timeout: {
      title: 'Le serveur de cadeaux a mis trop de temps',
      message: 'Aucune réponse en 10 secondes. Vos cadeaux sont inchangés.',
    },
    busy: {
      title: 'Le serveur de cadeaux est occupé',
      message: 'Il a reçu trop de demandes de ce réseau. Réessayez plus tard.',
    },
    refused: {
      title: 'Le serveur de cadeaux n’a pas accepté la liste',
      message: 'Vos cadeaux sont inchangés. Si cela se reproduit, prévenez la personne qui gère le serveur.',
    },
    dailyLimit: {
      title: 'Ce réseau a atteint sa limite du jour',
      message:
        'Vos modifications restent ici jusqu’à demain, ou jusqu’à un autre réseau. Les invités peuvent toujours réserver.',
    },
    serverFull: {
      title: 'Le serveur de cadeaux est plein',
      message:
        'Vos modifications restent ici et les invités peuvent toujours réserver. Prévenez la personne qui gère le serveur.',
    },
    tooLarge: {
      title: 'La liste partagée ne tient pas ici',
      message:
        'Avec ses cadeaux, cet événement dépasserait ses limites. Supprimez quelques cadeaux que vous avez ajoutés.',
    },
    notSaved: {
      title: 'Cet appareil n’a pas pu enregistrer',
      message: 'La liste partagée est inchangée. Libérez de l’espace et réessayez.',
    },
    notYours: {
      title: 'Vous ne pouvez plus modifier cette liste',
      message:
        'Le serveur a refusé la clé de cet appareil. Vous pouvez partager vos cadeaux avec un nouveau lien.',
    },
    gone: {
      title: 'Cette liste n’est plus sur le serveur',
      message: 'Partagez-la à nouveau pour obtenir un autre lien. Les cadeaux réservés ici le restent.',
    },
    removalNotSaved:
      'Cet appareil n’a pas pu enregistrer la clé de la liste ; l’événement est conservé. Libérez de l’espace et réessayez.',
  },
};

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
    checked: 'Dernière actualisation : %{time}',
  },
  unshare: {
    action: 'Arrêter le partage',
    title: 'Arrêter de partager cette liste ?',
    message: 'Le lien ne fonctionnera plus. Vos cadeaux et leurs réservations restent sur cet appareil.',
  },
  removal: {
    title: '« %{event} » a une liste de cadeaux partagée',
    message:
      'Arrêter le partage la retire du serveur, maintenant ou dès qu’il sera joignable. Si vous la laissez en ligne, il faudra une sauvegarde pour la modifier ou la retirer.',
    keep: 'La laisser en ligne',
  },
  surprise: {
    title: {
      one: 'La liste partagée contient %{count} cadeau absent d’ici',
      other: 'La liste partagée contient %{count} cadeaux absents d’ici',
    },
    message: 'Les invités voient encore %{gifts}. Vos modifications attendent votre choix.',
    freeGift: '« %{title} »',
    reservedGift: '« %{title} » (réservé)',
    keep: 'Garder dans la liste',
    remove: 'Retirer de la liste',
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
    notSaved: {
      title: 'La liste n’a pas été partagée',
      message: 'Cet appareil n’a pas pu enregistrer la clé de la liste. Libérez de l’espace et réessayez.',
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

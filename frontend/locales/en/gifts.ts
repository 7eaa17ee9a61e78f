export const gifts = {
  add: 'Add a gift',
  edit: 'Edit gift',
  reserved: 'Reserved',
  free: 'Free',
  summary: { one: '%{reserved} of %{count} gift reserved', other: '%{reserved} of %{count} gifts reserved' },
  empty: {
    title: 'No gifts yet',
    message: 'List what you would like, then share the link with your guests.',
  },
  field: { title: 'Title', note: 'Note (optional)', price: 'Price (optional)', url: 'Link (optional)' },
  error: {
    title: 'Enter a title.',
    price: 'Enter a plain number, such as 45 or 12.50.',
    priceAmbiguous: '“%{text}” can be read two ways. Write %{whole}, or use two decimals.',
    priceHigh: 'A price is %{limit} at most.',
    url: 'Enter a web address, such as https://example.com/teapot.',
    urlLong: 'A link has %{limit} characters at most.',
  },
  reservedHint: 'A guest has reserved this gift. It stays reserved if you change it.',
  release: {
    action: 'Free this gift',
    title: 'Free “%{title}”?',
    message:
      'Another guest can then reserve it. Whoever reserved it will not be told, so do this only if they are not bringing it.',
  },
  delete: {
    action: 'Delete gift',
    title: 'Delete “%{title}”?',
    message: 'This cannot be undone.',
    reserved: 'A guest has reserved it and may have bought it. They will not be told.',
  },
  share: {
    title: 'Share with your guests',
    message:
      'Guests reserve in a browser, with no name or account. Only the event’s name and the gifts leave this device.',
    action: 'Share gift list',
    again: 'Share again',
    forget: 'Forget this link',
    dropTitle: 'Give up the old link?',
    dropMessage:
      'This device will forget its key. If the list is still online, you can no longer change it, remove it or see its reservations.',
  },
  link: {
    title: 'Link for your guests',
    copy: 'Copy',
    copied: 'Link copied',
    send: 'Send',
    open: 'Open',
    failed: 'That did not work. Select the link and copy it.',
    network: 'This link works on this network only.',
    device: 'This link works on this device only, not on the rest of this network or the internet.',
  },
  refresh: 'Refresh',
  state: {
    unsent: 'Some changes have not reached your guests yet.',
    unsharing: 'The link still works until the list is unshared.',
    checked: 'Last refreshed: %{time}',
  },
  unshare: {
    action: 'Unshare',
    title: 'Unshare this list?',
    message: 'The link will stop working. Your gifts and their reservations stay on this device.',
    pendingTitle: 'Not unshared yet: the link still works',
    pendingMessage: '%{reason}. The app keeps trying while it is open.',
    cancel: 'Keep sharing',
  },
  removal: {
    title: '“%{event}” has a shared gift list',
    message:
      'Unsharing removes it from the server, now or as soon as the server can be reached. If you leave it online, you will need a backup to change or remove it.',
    keep: 'Leave it online',
  },
  conflict: {
    renamed: 'The shared list has another title',
    changed: '“%{title}” differs on the shared list',
    versions: 'Guests see %{theirs}. Here it is %{ours}.',
    quoted: '“%{text}”',
    blank: 'nothing',
    takeTheirs: 'Keep what guests see',
    sendOurs: 'Use mine',
    onlyHere: '“%{title}” is not on the shared list',
    onlyHereMessage: 'It may have been deleted on another device, or since a backup.',
    putBack: 'Put it on the list',
    deleteHere: 'Delete it here',
    onlyThere: 'Guests still see “%{title}”',
    reservedThere: 'It is no longer here, but a guest has reserved it and may have bought it.',
    changedThere: 'It is no longer here, but it may have been changed on another device.',
    keep: 'Keep on the list',
    remove: 'Remove from the list',
    waiting: { one: 'Your changes wait for your answer.', other: 'Your changes wait for %{count} answers.' },
  },
  notice: {
    noServer: {
      title: 'Sharing is not set up',
      message: 'This version of the app has no gift server. You can still keep your list here.',
    },
    badAddress: {
      title: 'Sharing is not set up',
      message: 'This version of the app needs a gift server whose address starts with https://.',
    },
    offline: {
      title: 'You are offline',
      message: 'Sharing and refreshing need a connection. You can still edit your gifts.',
    },
    unreachable: {
      title: 'The gift server cannot be reached',
      message: 'Sharing and refreshing are off until it answers. Your gifts are safe on this device.',
    },
    timeout: {
      title: 'The gift server took too long',
      message: 'There was no answer in 10 seconds. Your gifts are unchanged.',
    },
    busy: {
      title: 'The gift server is busy',
      message: 'It has had too many requests from this network. Try again later.',
    },
    refused: {
      title: 'The gift server did not take the list',
      message: 'Your gifts are unchanged. If it happens again, tell whoever runs the server.',
    },
    dailyLimit: {
      title: 'This network has added all it may today',
      message: 'Your changes stay here until tomorrow, or another network. Guests can still reserve.',
    },
    serverFull: {
      title: 'The gift server is full',
      message: 'Your changes stay here, and guests can still reserve. Tell whoever runs the server.',
    },
    tooLarge: {
      title: 'The shared list does not fit here',
      message: 'With its gifts, this event would pass its limits. Delete some of the gifts that you added.',
    },
    notSaved: {
      title: 'This device could not save',
      message: 'The shared list is as it was. Free some space and try again.',
    },
    notYours: {
      title: 'This list is no longer yours to edit',
      message: 'The server refused this device’s key. You can share your gifts again under a new link.',
    },
    gone: {
      title: 'This list is no longer on the server',
      message: 'Share it again to get a new link. Gifts marked reserved here stay reserved.',
    },
    removalNotSaved:
      'This device could not store the list’s edit key, so the event was kept. Free some space and try again.',
  },
} as const;

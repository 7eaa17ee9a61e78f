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
  state: { unsent: 'Some changes have not reached your guests yet.', checked: 'Last refreshed: %{time}' },
  unshare: {
    action: 'Unshare',
    title: 'Unshare this list?',
    message: 'The link will stop working. Your gifts and their reservations stay on this device.',
  },
  removal: {
    title: '“%{event}” has a shared gift list',
    message:
      'Unsharing removes it from the server, now or as soon as the server can be reached. If you leave it online, you will need a backup to change or remove it.',
    keep: 'Leave it online',
  },
  surprise: {
    title: {
      one: 'The shared list has %{count} gift that is not here',
      other: 'The shared list has %{count} gifts that are not here',
    },
    message: 'Guests still see %{gifts}. Your changes wait until you choose.',
    freeGift: '“%{title}”',
    reservedGift: '“%{title}” (reserved)',
    keep: 'Keep on the list',
    remove: 'Remove from the list',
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
    notSaved: {
      title: 'The list was not shared',
      message: 'This device could not store the list’s edit key. Free some space and try again.',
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

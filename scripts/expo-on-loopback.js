// Expo's command, kept off the network. Even offline, under --localhost or in an export, it looks up the
// network's route and the name of its own API, and has no switch for either.
const dns = require('node:dns');

const lanNetwork = require('lan-network');

const loopback = { iname: null, address: '127.0.0.1', gateway: null, internal: true };
Object.assign(lanNetwork, { lanNetwork: async () => loopback, lanNetworkSync: () => loopback });

const { lookup } = dns;
dns.lookup = (name, ...rest) => {
  if (/^(localhost|[\d.:]+)$/.test(name)) return lookup(name, ...rest);
  process.nextTick(rest.at(-1), Object.assign(new Error(`${name} is not looked up`), { code: 'ENOTFOUND' }));
};

// Headless, it neither announces itself on the network nor downloads the debugger.
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' });

require('expo/bin/cli');

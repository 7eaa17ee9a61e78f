// Loaded before Expo's dev server, which looks up the network's route even under --localhost, and has no
// switch for that.
const lanNetwork = require('lan-network');

const loopback = { iname: null, address: '127.0.0.1', gateway: null, internal: true };

Object.assign(lanNetwork, { lanNetwork: async () => loopback, lanNetworkSync: () => loopback });

const THIS_DEVICE = /^(localhost|.+\.localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE_IPV4 =
  /^(10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(f[cd][\da-f]{2}|fe80):/;
const LOCAL_NAME = /^[^.:]+$|\.(local|lan|internal|home\.arpa)$/;

/** From how far away a link can be opened, judged by its host. */
export function linkReach(url: string): 'device' | 'network' | 'internet' {
  const { hostname } = new URL(url);
  if (THIS_DEVICE.test(hostname)) return 'device';
  return [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((pattern) => pattern.test(hostname))
    ? 'network'
    : 'internet';
}

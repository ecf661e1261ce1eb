const UNCHANGED_URL_PATTERN = /^(https|demo-art):\/\/./i;
const HTTP_URL_PATTERN = /^http:\/\/([^/?#\\]+?)(:\d+)?([/?#].*)?$/i;
const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
/** Private, loopback, link-local and documentation ranges, which the internet does not route. */
const LOCAL_IPV4_PREFIX_PATTERN = /^(10|127|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168|192\.0\.2)\./;
/** An unqualified host name or an mDNS name. */
const LOCAL_NAME_PATTERN = /^([a-z][\w-]*|[\w.-]+\.local)$/i;

function isLocalHost(host: string): boolean {
  return (IPV4_PATTERN.test(host) ? LOCAL_IPV4_PREFIX_PATTERN : LOCAL_NAME_PATTERN).test(host);
}

/**
 * Returns a URL that the app may load, or null. iOS permits cleartext only on the local network,
 * and a scheme such as `file:` must not reach the image loader.
 */
export function normalizeArtUrl(url: string): string | null {
  if (UNCHANGED_URL_PATTERN.test(url)) return url;
  const match = HTTP_URL_PATTERN.exec(url);
  if (match === null) return null;
  const [, host = '', port = '', path = ''] = match;
  return isLocalHost(host) ? url : `https://${host}${port === ':80' ? '' : port}${path}`;
}

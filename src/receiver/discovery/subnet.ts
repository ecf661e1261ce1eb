const PRIVATE_ADDRESS_PATTERN =
  /^(10\.\d{1,3}|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d{1,3}\.\d{1,3}$/;
const SUBNET_HOST_COUNT = 254;

/** The other hosts of the /24 around `ipAddress`. Empty unless it is private (RFC 1918). */
export function listSubnetHosts(ipAddress: string | null): string[] {
  if (ipAddress === null || !PRIVATE_ADDRESS_PATTERN.test(ipAddress)) return [];
  const prefix = ipAddress.slice(0, ipAddress.lastIndexOf('.'));
  return Array.from({ length: SUBNET_HOST_COUNT }, (_, index) => `${prefix}.${index + 1}`).filter(
    (host) => host !== ipAddress,
  );
}

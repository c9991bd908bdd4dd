const PORT_OFFSETS = { api: 0, app: 1, smtp: 2, mailInbox: 3, pushGateway: 4 };

export const PORT_COUNT = Object.keys(PORT_OFFSETS).length;

export type ServiceName = keyof typeof PORT_OFFSETS;

/** One stack uses consecutive ports, starting at `portBase`. */
export function getPort(portBase: number, service: ServiceName): number {
  return portBase + PORT_OFFSETS[service];
}

export function getServiceUrl(host: string, portBase: number, service: ServiceName): string {
  return `http://${host}:${getPort(portBase, service)}`;
}

/** Finds a service of the stack that serves the app at `appUrl`. */
export function getSiblingUrl(appUrl: string, service: ServiceName): string {
  const { hostname, port } = new URL(appUrl);

  return getServiceUrl(hostname, Number(port) - PORT_OFFSETS.app, service);
}

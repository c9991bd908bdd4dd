import { getServiceUrl, type ServiceName } from '../../dev/ports';
import { getDevStack, getE2eStack } from '../../dev/stack/stack';

/** With E2E_STACK=dev the tests use the stack of `npm run dev` instead of starting their own. */
export const usesDevStack = process.env.E2E_STACK === 'dev';

export const stack = usesDevStack ? getDevStack() : getE2eStack();

export function getUrl(service: ServiceName): string {
  return getServiceUrl('localhost', stack.portBase, service);
}

export async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url);

  return response.json();
}

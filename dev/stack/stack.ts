import { z } from 'zod';

import { getPort, getServiceUrl, PORT_COUNT } from '../ports';

const DEFAULT_PORT_BASE = 8000;

/** One running copy of the API, the worker, the stand-in servers and the app. */
export type Stack = {
  portBase: number;
  databaseName: string;
};

const portBaseSchema = z.coerce.number().int().min(1024).max(65_000).default(DEFAULT_PORT_BASE);

function readPortBase(): number {
  const value = process.env.PROMYK_PORT_BASE;
  const result = portBaseSchema.safeParse(value);

  if (!result.success) {
    throw new Error(`PROMYK_PORT_BASE must be an integer from 1024 to 65000, received "${value}"`);
  }

  return result.data;
}

export function getDevStack(): Stack {
  const portBase = readPortBase();

  return { portBase, databaseName: process.env.DATABASE_NAME ?? `promyk_dev_${portBase}` };
}

/** Its database is dropped on every run, so DATABASE_NAME deliberately has no effect on it. */
export function getE2eStack(): Stack {
  const portBase = readPortBase() + PORT_COUNT;

  return { portBase, databaseName: `promyk_e2e_${portBase}` };
}

/** The variables that server/dev reads. */
export function getServerEnvironment({ portBase, databaseName }: Stack): Record<string, string> {
  return {
    DATABASE_NAME: databaseName,
    API_PORT: String(getPort(portBase, 'api')),
    SMTP_PORT: String(getPort(portBase, 'smtp')),
    INBOX_PORT: String(getPort(portBase, 'mailInbox')),
    PUSH_GATEWAY_PORT: String(getPort(portBase, 'pushGateway')),
    PUSH_GATEWAY_URL: getServiceUrl('127.0.0.1', portBase, 'pushGateway'),
    APP_BASE_URL: process.env.APP_BASE_URL ?? `${getServiceUrl('localhost', portBase, 'app')}/`,
    PYTHONUNBUFFERED: '1',
  };
}

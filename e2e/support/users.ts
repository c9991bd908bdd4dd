import { randomInt, randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema';

import { queryDatabase } from './database';
import { getUrl } from './stack';
import accounts from '../../dev/accounts.json';

type Schemas = components['schemas'];
type Role = Schemas['Role'];

export type TestUser = {
  profile: Schemas['OwnProfile'];
  email: string;
  password: string;
  /** Authenticated as this user. A refusal does not throw: check `response.status`. */
  api: Client<paths>;
  /** The Authorization header, for requests that the typed client cannot make. */
  headers: Record<string, string>;
};

export type UserOptions = Partial<Omit<Schemas['Registration'], 'role'>> & {
  role?: Role;
  isVerified?: boolean;
};

const anonymousApi = createClient<paths>({ baseUrl: getUrl('api') });

/** Returns the body of a request that must succeed: `await expectData(user.api.GET('/me'))`. */
export async function expectData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;

  if (data === undefined) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }

  return data;
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function generatePhone(): string {
  return String(randomInt(500_000_000, 520_000_000));
}

async function authenticateUser(email: string, password: string): Promise<TestUser> {
  const { profile, access_token } = await expectData(
    anonymousApi.POST('/auth/login', { body: { email, password } }),
  );
  const headers = { Authorization: `Bearer ${access_token}` };
  const api = createClient<paths>({ baseUrl: getUrl('api'), headers });

  return { profile, email, password, api, headers };
}

export async function registerUser(options: UserOptions = {}): Promise<TestUser> {
  const { role = 'customer', isVerified = true, ...overrides } = options;
  const body: Schemas['Registration'] = {
    role: 'customer',
    email: generateEmail(),
    password: 'correct horse battery',
    full_name: 'Anna Kowalska',
    phone: generatePhone(),
    ...overrides,
  };
  const { profile } = await expectData(anonymousApi.POST('/auth/register', { body }));

  // The API rightly offers no way to choose a role or skip verification.
  await queryDatabase('UPDATE profiles SET role = $1, email_verified_at = $2 WHERE id = $3', [
    role,
    isVerified ? new Date() : null,
    profile.id,
  ]);

  return authenticateUser(body.email, body.password);
}

/** The account with demo data. Every test shares it, so only read with it. */
export function getDemoUser(role: Role): Promise<TestUser> {
  const account = accounts.find((candidate) => candidate.role === role);

  if (account === undefined) {
    throw new Error(`dev/accounts.json has no account with role "${role}"`);
  }

  return authenticateUser(account.email, account.password);
}

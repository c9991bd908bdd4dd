import type { Profile } from '@/api/profile/queries';
import type { Quote } from '@/api/quotes/queries';
import type { components } from '@/api/schema';
import { calculateQuote } from '@/core/quotes/calculate-quote';
import { buildContext } from '@/core/testing/catalog';
import { buildHeatPumpInputs } from '@/core/testing/inputs';

const CREATED_AT = '2027-01-10T09:00:00Z';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'anna',
    role: 'customer',
    full_name: 'Anna Kowalska',
    phone: '600100200',
    email: 'anna@example.com',
    is_email_verified: true,
    has_password: true,
    language: 'en',
    push_notifications_enabled: true,
    email_notifications_enabled: true,
    referral_code: 'K7M4QX',
    points_balance: 0,
    created_at: CREATED_AT,
    ...overrides,
  };
}

/** The tokens are `access-<id>` and `refresh-<id>`. */
export function buildSignInResult(profile = buildProfile()): components['schemas']['SignInResult'] {
  return { profile, access_token: `access-${profile.id}`, refresh_token: `refresh-${profile.id}` };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: 'quote-1',
    owner_id: 'anna',
    lead_id: null,
    lead_name: null,
    lead_city: null,
    status: 'draft',
    contact_requested_at: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    snapshot: calculateQuote({ type: 'heat_pump', inputs: buildHeatPumpInputs() }, buildContext()),
    ...overrides,
  };
}

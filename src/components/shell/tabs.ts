import type { Profile } from '@/api/profile/queries';
import type { shell } from '@/ui/i18n/en';
import type { IconName } from '@/ui/primitives/icon';

/** `name` is the route's file in `src/app/(app)/(tabs)`. */
type TabDefinition = { name: string; labelKey: keyof typeof shell.tabs; icon: IconName };

const HOME: TabDefinition = { name: 'index', labelKey: 'home', icon: 'home-outline' };
const QUOTES: TabDefinition = { name: 'quotes', labelKey: 'quotes', icon: 'file-document-outline' };
const SERVICE: TabDefinition = { name: 'service', labelKey: 'service', icon: 'wrench-outline' };
const REWARDS: TabDefinition = { name: 'rewards', labelKey: 'rewards', icon: 'gift-outline' };
const LEARN: TabDefinition = {
  name: 'learn',
  labelKey: 'learn',
  icon: 'book-open-page-variant-outline',
};
const LEADS: TabDefinition = { name: 'leads', labelKey: 'leads', icon: 'account-multiple-outline' };
const MANAGE: TabDefinition = { name: 'manage', labelKey: 'manage', icon: 'tune-variant' };
const TICKETS: TabDefinition = { name: 'index', labelKey: 'tickets', icon: 'wrench-outline' };
const CUSTOMERS: TabDefinition = {
  name: 'customers',
  labelKey: 'customers',
  icon: 'account-multiple-outline',
};

export const TABS_BY_ROLE: Record<Profile['role'], TabDefinition[]> = {
  customer: [HOME, QUOTES, SERVICE, REWARDS, LEARN],
  sales: [HOME, QUOTES, LEADS, LEARN],
  staff: [TICKETS, CUSTOMERS, REWARDS, MANAGE],
};

/** Swipeable rows are slow to mount, so these tabs render before they are opened. */
export const PRELOADED_ROUTE_NAMES = [QUOTES.name, LEADS.name];

export const TAB_ROUTE_NAMES = [
  ...new Set(Object.values(TABS_BY_ROLE).flatMap((tabs) => tabs.map((tab) => tab.name))),
];

import type { components } from '@/api/schema';

export type TicketStatus = components['schemas']['TicketStatus'];
export type TicketCategory = components['schemas']['TicketCategory'];
export type TicketEvent = components['schemas']['TicketEvent'];
export type TicketSummary = components['schemas']['TicketSummary'];
export type Ticket = components['schemas']['Ticket'];

export { TicketListScreen as default } from '@/components/tickets/ticket-list-screen';

export { CustomerTicketScreen as default } from '@/components/tickets/detail/customer-ticket-screen';

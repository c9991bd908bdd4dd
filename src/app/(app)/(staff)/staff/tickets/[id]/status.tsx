export { StatusScreen as default } from '@/components/staff/tickets/status-screen';

export { CallerScreen as default } from '@/components/staff/tickets/caller-screen';

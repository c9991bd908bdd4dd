export { LeadsScreen as default } from '@/components/leads/leads-screen';

export { LeadScreen as default } from '@/components/leads/lead-screen';

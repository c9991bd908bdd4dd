export { EditLeadScreen as default } from '@/components/leads/lead-form-screens';

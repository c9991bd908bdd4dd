export { NewLeadScreen as default } from '@/components/leads/lead-form-screens';

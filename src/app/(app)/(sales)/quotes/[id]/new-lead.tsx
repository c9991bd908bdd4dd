export { AssignToNewLeadScreen as default } from '@/components/sales/assign-quote-screens';

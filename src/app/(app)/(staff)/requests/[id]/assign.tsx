export { AssignSalespersonScreen as default } from '@/components/leads/requests/assign-salesperson-screen';

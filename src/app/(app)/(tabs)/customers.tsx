export { CustomersScreen as default } from '@/components/staff/customers/customers-screen';

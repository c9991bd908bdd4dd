export { NewCustomerScreen as default } from '@/components/staff/customers/new-customer-screen';

export { CustomerScreen as default } from '@/components/staff/customers/customer-screen';

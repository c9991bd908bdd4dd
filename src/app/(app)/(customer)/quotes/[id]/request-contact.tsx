export { RequestContactScreen as default } from '@/components/sales/request-contact-screen';

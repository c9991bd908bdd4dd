export { AssignQuoteScreen as default } from '@/components/sales/assign-quote-screens';

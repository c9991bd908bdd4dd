export { QuotesScreen as default } from '@/components/quotes/quotes-screen';

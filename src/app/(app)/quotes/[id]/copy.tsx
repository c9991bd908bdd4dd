export { CopyQuoteScreen as default } from '@/components/wizard/copy-quote-screen';

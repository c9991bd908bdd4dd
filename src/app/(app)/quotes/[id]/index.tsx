export { ResultScreen as default } from '@/components/quotes/result/result-screen';

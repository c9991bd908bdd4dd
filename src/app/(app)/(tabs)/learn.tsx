export { LearnScreen as default } from '@/components/knowledge/learn-screen';

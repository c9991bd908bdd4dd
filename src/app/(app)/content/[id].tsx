export { ContentScreen as default } from '@/components/knowledge/content-screen';

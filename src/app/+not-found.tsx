export { NotFoundScreen as default } from '@/components/shared/placeholder-screen';

export { DetailsScreen as default } from '@/components/profile/details-screen';

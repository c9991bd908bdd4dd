export { ServiceScreen as default } from '@/components/service/service-screen';

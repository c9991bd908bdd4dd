export { OrderScreen as default } from '@/components/rewards/order-screen';

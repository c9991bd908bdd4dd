export { DiscountScreen as default } from '@/components/sales/discount-screen';

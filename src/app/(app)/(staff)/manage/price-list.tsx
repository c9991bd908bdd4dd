export { PriceListScreen as default } from '@/components/manage/price-list/price-list-screen';

export { CatalogEnergyPricesScreen as default } from '@/components/manage/energy-prices-screen';

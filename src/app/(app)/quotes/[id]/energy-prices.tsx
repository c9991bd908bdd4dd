export { EnergyPricesScreen as default } from '@/components/quotes/energy-prices-screen';

export { ProductsScreen as default } from '@/components/manage/products/products-screen';

export { ProductScreen as default } from '@/components/manage/products/product-screen';

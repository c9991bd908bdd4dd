export { EditProductScreen as default } from '@/components/manage/products/product-form-screens';

export { NewContentScreen as default } from '@/components/manage/content/content-form-screens';

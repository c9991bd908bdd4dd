export { ManageScreen as default } from '@/components/manage/manage-screen';

export { ContentListScreen as default } from '@/components/manage/content/content-list-screen';

export { AccountsScreen as default } from '@/components/manage/access/accounts-screen';

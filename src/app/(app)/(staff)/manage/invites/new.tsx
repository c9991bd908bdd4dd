export { NewInviteScreen as default } from '@/components/manage/access/new-invite-screen';

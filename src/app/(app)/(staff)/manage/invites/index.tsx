export { InvitesScreen as default } from '@/components/manage/access/invites-screen';

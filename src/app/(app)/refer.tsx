export { ReferScreen as default } from '@/components/referrals/refer-screen';

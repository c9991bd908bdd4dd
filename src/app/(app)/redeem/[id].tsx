export { RedeemScreen as default } from '@/components/rewards/redeem-screen';

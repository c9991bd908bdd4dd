export { RewardStockScreen as default } from '@/components/manage/rewards/rewards-screen';

export { RewardStockScreen as default } from '@/components/manage/rewards/reward-stock-screen';

export { RewardScreen as default } from '@/components/manage/rewards/reward-screen';

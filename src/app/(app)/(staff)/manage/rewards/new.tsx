export { NewRewardScreen as default } from '@/components/manage/rewards/reward-form-screens';

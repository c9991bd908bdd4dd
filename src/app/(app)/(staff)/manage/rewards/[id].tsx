export { EditRewardScreen as default } from '@/components/manage/rewards/reward-form-screens';

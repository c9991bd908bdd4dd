export { PrivacyNoticeScreen as default } from '@/components/profile/privacy-notice-screen';

export { LinkScreen as default } from '@/components/accounts/link-screen';

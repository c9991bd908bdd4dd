export { RequestLinkScreen as default } from '@/components/accounts/request-link-screen';

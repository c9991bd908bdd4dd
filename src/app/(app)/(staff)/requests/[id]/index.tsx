export { RequestScreen as default } from '@/components/leads/requests/request-screen';

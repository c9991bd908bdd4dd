export { RequestsScreen as default } from '@/components/leads/requests/requests-screen';

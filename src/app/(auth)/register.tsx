export { RegisterScreen as default } from '@/components/accounts/register-screen';

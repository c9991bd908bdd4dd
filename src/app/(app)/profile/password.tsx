export { PasswordScreen as default } from '@/components/profile/password-screen';

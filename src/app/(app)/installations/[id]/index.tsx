export { InstallationScreen as default } from '@/components/installations/installation-screen';

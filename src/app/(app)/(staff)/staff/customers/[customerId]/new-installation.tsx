export { NewInstallationScreen as default } from '@/components/staff/installations/new-installation-screen';

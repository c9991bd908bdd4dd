export { EditInstallationScreen as default } from '@/components/staff/installations/edit-installation-screen';

import { StaffInstallationScreen } from '@/components/staff/installations/staff-installation-screen';
import { createStaffSwitch } from '@/components/staff/staff-switch';
import { InstallationScreen } from '@/components/installations/installation-screen';

export default createStaffSwitch(StaffInstallationScreen, InstallationScreen);

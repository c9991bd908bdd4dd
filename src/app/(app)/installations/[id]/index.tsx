import { InstallationScreen } from '@/components/installations/installation-screen';
import { StaffInstallationScreen } from '@/components/staff/installations/staff-installation-screen';
import { createStaffSwitch } from '@/components/staff/staff-switch';

export default createStaffSwitch(StaffInstallationScreen, InstallationScreen);

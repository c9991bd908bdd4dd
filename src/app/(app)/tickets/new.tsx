import { createStaffSwitch } from '@/components/staff/staff-switch';
import { StaffReportScreen } from '@/components/staff/tickets/staff-report-screen';
import { ReportScreen } from '@/components/tickets/report/report-screen';

export default createStaffSwitch(StaffReportScreen, ReportScreen);

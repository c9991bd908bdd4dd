import { createStaffSwitch } from '@/components/staff/staff-switch';
import { StaffTicketScreen } from '@/components/staff/tickets/staff-ticket-screen';
import { CustomerTicketScreen } from '@/components/tickets/detail/customer-ticket-screen';

export default createStaffSwitch(StaffTicketScreen, CustomerTicketScreen);

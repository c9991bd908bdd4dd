export { ReportScreen as default } from '@/components/tickets/report/report-screen';

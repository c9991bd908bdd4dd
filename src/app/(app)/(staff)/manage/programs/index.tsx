export { ProgramsScreen as default } from '@/components/manage/programs/programs-screen';

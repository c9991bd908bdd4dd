export { ProgramScreen as default } from '@/components/manage/programs/program-screen';

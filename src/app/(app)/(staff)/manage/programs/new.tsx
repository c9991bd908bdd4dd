export { NewProgramScreen as default } from '@/components/manage/programs/program-form-screens';

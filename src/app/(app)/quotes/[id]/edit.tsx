export { EditAnswersScreen as default } from '@/components/wizard/edit-answers-screen';

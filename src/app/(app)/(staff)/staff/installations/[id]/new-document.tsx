export { NewDocumentScreen as default } from '@/components/staff/installations/new-document-screen';

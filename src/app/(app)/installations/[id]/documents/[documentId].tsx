export { DocumentScreen as default } from '@/components/installations/document-screen';

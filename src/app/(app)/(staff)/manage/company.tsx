export { CompanyScreen as default } from '@/components/manage/company-screen';

export { AddSolarScreen as default } from '@/components/wizard/add-solar-screen';

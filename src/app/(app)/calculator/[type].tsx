export { CalculatorScreen as default } from '@/components/wizard/calculator-screen';

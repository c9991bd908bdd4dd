import { buildCustomerValues } from './customer-form';

test.each([
  ['Jan Żak-Nowak ', { full_name: 'Jan Żak-Nowak', phone: '', email: '' }],
  ['+48 600-100-200', { full_name: '', phone: '+48 600-100-200', email: '' }],
  ['600 10', { full_name: '', phone: '600 10', email: '' }],
  ['jan600@example.com', { full_name: '', phone: '', email: 'jan600@example.com' }],
  ['', { full_name: '', phone: '', email: '' }],
])('the search text "%s" fills only its own field', (searchText, expected) => {
  expect(buildCustomerValues(searchText)).toMatchObject(expected);
});

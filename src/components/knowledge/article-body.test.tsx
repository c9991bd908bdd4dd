import { render, screen } from '@testing-library/react-native';

import { ArticleBody } from './article-body';

test('exposes a heading to screen readers', () => {
  render(<ArticleBody markdown="## Trzy poziomy" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Trzy poziomy');
});

test('renders an image with its description', () => {
  render(<ArticleBody markdown="![Schemat](https://example.com/schemat.png)" />);

  expect(screen.getByLabelText('Schemat')).toBeOnTheScreen();
});

test('shows HTML as text', () => {
  render(<ArticleBody markdown="<b>5 kW</b>" />);

  expect(screen.getByText('<b>5 kW</b>')).toBeOnTheScreen();
});

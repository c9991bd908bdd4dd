import { render, screen } from '@testing-library/react-native';

import { NativePdfViewer } from './pdf-viewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('keeps no copy of the document and verifies certificates', () => {
  render(<NativePdfViewer uri="file:///a.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///a.pdf', cache: false },
    trustAllCerts: false,
  });
});

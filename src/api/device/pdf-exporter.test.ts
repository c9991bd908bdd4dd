import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { expoPdfExporter } from './pdf-exporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const REQUEST = { html: '<p>Offer</p>', name: 'Oferta 1/2027.pdf', marginPoints: 36 };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(options?.html ?? '');

    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('prints on A4 paper', async () => {
  await expoPdfExporter.exportPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('gives the file the requested name, made safe', async () => {
  const pdf = await expoPdfExporter.exportPdf(REQUEST);

  expect(new File(pdf.uri).name).toBe('Oferta 1_2027.pdf');
});

test('replaces an earlier export of the same name', async () => {
  await expoPdfExporter.exportPdf(REQUEST);

  const pdf = await expoPdfExporter.exportPdf({ ...REQUEST, html: '<p>Revised</p>' });

  expect(new File(pdf.uri).textSync()).toBe('<p>Revised</p>');
});

export function buildCsvFile(lines: string[]): { name: string; mimeType: string; buffer: Buffer } {
  const text = ['Kategoria;Marka;Model;Cena brutto;volume_l', ...lines].join('\r\n');

  return { name: 'cennik.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

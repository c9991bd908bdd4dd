export const service = {
  call: 'Zadzwoń: {{phone}}',
  empty: {
    title: 'Nie ma tu jeszcze instalacji',
    message:
      'Tu pojawią się gwarancja, dokumenty i serwis. Już po montażu? Zadzwoń, a dodamy instalację do konta.',
    refresh: 'Sprawdź ponownie',
  },
  unverified: {
    title: 'Najpierw potwierdź e-mail',
    message:
      'Twoja instalacja i jej dokumenty są prywatne. Aby je zobaczyć, otwórz link wysłany na {{email}}.',
    resend: 'Wyślij link ponownie',
  },
  emergency: {
    title: 'To nie może czekać?',
    message: 'Telefon alarmowy: {{phone}}',
    call: 'Zadzwoń',
  },
  installation: {
    title: 'Moja instalacja',
    others: 'Pozostałe instalacje',
    openHint: 'Otwiera urządzenia i dokumenty',
    installedOn: 'Montaż {{date}}',
    warranty: 'Gwarancja',
    warrantyUntil: 'do {{date}}',
    warrantyEnded: 'wygasła {{date}}',
    types: {
      heat_pump: 'Pompa ciepła',
      pv: 'Fotowoltaika',
      ac: 'Klimatyzacja',
      heating: 'Ogrzewanie i ciepła woda',
      combined: 'Pompa ciepła i fotowoltaika',
    },
  },
  equipment: {
    title: 'Urządzenia',
    serialNumber: 'Nr seryjny {{number}}',
  },
  documents: {
    title: 'Dokumenty',
    pdf: 'PDF',
    image: 'Obraz',
    downloaded: 'dostępny offline',
    emptyTitle: 'Nie ma jeszcze dokumentów',
    emptyMessage: 'Pojawią się tu karta gwarancyjna i protokół odbioru.',
  },
};

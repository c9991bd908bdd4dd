export const privacy = {
  title: 'Prywatność',
  notice: {
    title: 'Polityka prywatności',
    open: 'Jak używamy Twoich danych',
    controller: 'Administrator danych',
    missingTitle: 'Jeszcze nieopublikowana',
    missingMessage: 'Firma nie dodała jeszcze polityki prywatności.',
  },
  export: { action: 'Pobierz moje dane', hint: 'Jeden plik, bez załączników' },
  deletion: {
    action: 'Usuń moje konto',
    title: 'Usunąć konto?',
    subtitle: 'Zamkniemy je od razu, a\u00A0dane usuniemy w\u00A0ciągu 7\u00A0dni.',
    effects: {
      profile: {
        title: 'Profil i wyceny',
        message: 'Usuniemy je razem z\u00A0tym, co czeka w\u00A0tym telefonie na wysłanie.',
      },
      files: {
        title: 'Dokumenty i zdjęcia',
        message: 'Usuniemy je. Zapisz wcześniej potrzebne dokumenty, np. karty gwarancyjne.',
      },
      points: {
        title: 'Punkty i zamówienia',
        message: 'Punkty przepadną, a\u00A0niewysłane zamówienia anulujemy.',
      },
      tickets: {
        title: 'Zgłoszenia serwisowe',
        message: 'Zostaną tylko rodzaj, status i\u00A0daty, bez danych o\u00A0Tobie.',
      },
      leads: {
        title: 'Kontakty',
        message: 'Twoje usuniemy. Prośby klientów o\u00A0kontakt wrócą do biura.',
      },
      work: {
        title: 'Twoja praca dla firmy',
        message: 'Odpowiedzi, dokumenty i\u00A0materiały zostaną, bez powiązania z\u00A0Tobą.',
      },
    },
    confirmTitle: 'Tego nie da się cofnąć',
    confirmMessage: 'Konto {{email}} zostanie trwale usunięte.',
    confirm: 'Usuń na zawsze',
    doneTitle: 'Konto zostało usunięte',
    doneMessage: 'Dane usuniemy w\u00A0ciągu 7\u00A0dni.',
  },
};

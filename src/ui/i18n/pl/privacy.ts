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
    subtitle: 'Zamkniemy je od razu, a dane usuniemy w ciągu 7\u00A0dni.',
    effects: {
      profile: {
        title: 'Profil i wyceny',
        message: 'Usuniemy je razem z tym, co czeka w tym telefonie na wysłanie.',
      },
      files: {
        title: 'Dokumenty i zdjęcia',
        message: 'Usuniemy je. Zapisz wcześniej potrzebne dokumenty, np. karty gwarancyjne.',
      },
      points: {
        title: 'Punkty i zamówienia',
        message: 'Punkty przepadną, a niewysłane zamówienia anulujemy.',
      },
      tickets: {
        title: 'Zgłoszenia serwisowe',
        message: 'Zostaną tylko rodzaj, status i daty, bez danych o Tobie.',
      },
      leads: {
        title: 'Kontakty',
        message: 'Twoje usuniemy. Prośby klientów o kontakt wrócą do biura.',
      },
      work: {
        title: 'Twoja praca dla firmy',
        message: 'Odpowiedzi, dokumenty i materiały zostaną, bez powiązania z Tobą.',
      },
    },
    confirmTitle: 'Tego nie da się cofnąć',
    confirmMessage: 'Konto {{email}} zostanie trwale usunięte.',
    confirm: 'Usuń bezpowrotnie',
    doneTitle: 'Konto zostało usunięte',
    doneMessage: 'Dane usuniemy w ciągu 7\u00A0dni.',
  },
};

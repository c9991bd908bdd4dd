export const shell = {
  profile: 'Profil',
  tabs: {
    home: 'Start',
    quotes: 'Wyceny',
    service: 'Serwis',
    rewards: 'Nagrody',
    learn: 'Wiedza',
    leads: 'Kontakty',
    tickets: 'Zgłoszenia',
    customers: 'Klienci',
    manage: 'Firma',
  },
  greeting: {
    morning: 'Dzień dobry',
    afternoon: 'Dzień dobry',
    evening: 'Dobry wieczór',
  },
  notFound: {
    title: 'Nic tu nie ma',
    message: 'Ta strona mogła zostać usunięta albo link jest nieaktualny.',
    action: 'Wróć',
  },
  crash: {
    title: 'Coś poszło nie tak',
    message: 'Zapisane dane są bezpieczne. Spróbuj ponownie albo uruchom aplikację od nowa.',
  },
};

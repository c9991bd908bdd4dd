export const profile = {
  title: 'Profil',
  roles: { customer: 'Klient', sales: 'Handlowiec', staff: 'Koordynator serwisu' },
  email: 'E-mail',
  phone: 'Telefon',
  verification: {
    title: 'Potwierdź e-mail',
    message: 'Otwórz link z naszej wiadomości.',
    resend: 'Wyślij ponownie',
    resent: 'Wysłaliśmy nowy link.',
  },
  language: {
    title: 'Język',
    hint: 'Także dla e-maili, powiadomień i plików PDF.',
  },
  appearance: { title: 'Wygląd', system: 'Auto', light: 'Jasny', dark: 'Ciemny' },
  account: 'Konto',
  details: {
    title: 'Dane osobowe',
    emailHint: 'Tym adresem się logujesz, dlatego nie można go zmienić.',
    saved: 'Dane zostały zapisane.',
  },
  notifications: {
    title: 'Powiadomienia',
    push: { label: 'W telefonie', description: 'Zgłoszenia, odpowiedzi, punkty i zamówienia' },
    email: { label: 'E-mailem', description: 'Zmiany w zgłoszeniach serwisowych' },
  },
  password: {
    change: 'Zmień hasło',
    set: 'Ustaw hasło',
    title: 'Ustaw nowe hasło',
    subtitle: 'Pozostałe urządzenia zostaną wylogowane.',
    current: 'Obecne hasło',
    currentHint: 'Nie pamiętasz? Wyloguj się i poproś o link do logowania.',
    new: 'Nowe hasło',
    save: 'Zapisz hasło',
    saved: 'Nowe hasło zostało ustawione.',
  },
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować się?',
    message: 'Twoje dane znikną z tego telefonu, ale zostaną na koncie.',
    waiting_one:
      '{{count}} pozycja czeka na wysłanie. Zostanie w tym telefonie i wyślemy ją, gdy znów się tu zalogujesz.',
    waiting_few:
      '{{count}} pozycje czekają na wysłanie. Zostaną w tym telefonie i wyślemy je, gdy znów się tu zalogujesz.',
    waiting_many:
      '{{count}} pozycji czeka na wysłanie. Zostaną w tym telefonie i wyślemy je, gdy znów się tu zalogujesz.',
    waiting_other:
      '{{count}} pozycji czeka na wysłanie. Zostaną w tym telefonie i wyślemy je, gdy znów się tu zalogujesz.',
  },
};

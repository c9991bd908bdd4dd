export const referrals = {
  refer: 'Poleć nas',
  usedCode: 'Z Twojego kodu',
  deletedAccount: 'Usunięte konto',
  status: {
    submitted: 'Zgłoszone',
    contacted: 'W toku',
    contracted: 'Umowa',
    rejected: 'Bez umowy',
  },
  progress: {
    submitted: 'Wkrótce zadzwonimy.',
    contacted: 'Punkty dostaniesz po podpisaniu umowy.',
    contracted: 'Masz za to {{points}}. Dziękujemy!',
    rejected: 'Tym razem się nie udało.',
  },
  code: {
    label: 'Twój kod',
    title: 'Albo wyślij swój kod',
    explanation: 'Polecana osoba wpisze go, zakładając konto.',
    copy: 'Kopiuj kod',
    copied: 'Kod skopiowany',
    share: 'Udostępnij kod',
    invitation:
      'Polecam Promyk: pompy ciepła, fotowoltaika i klimatyzacja. W ich aplikacji w minutę policzysz koszt z dotacjami. Zakładając konto, wpisz mój kod: {{code}}',
  },
  form: {
    promise: 'za każdą poleconą osobę, która podpisze z nami umowę',
    name: 'Imię i nazwisko tej osoby',
    phone: 'Telefon tej osoby',
    consent: 'Ta osoba zgodziła się na przekazanie danych firmie Promyk i na kontakt telefoniczny.',
    send: 'Wyślij polecenie',
    sent: 'Dziękujemy! Wkrótce zadzwonimy do tej osoby.',
  },
  registration: {
    code: 'Kod polecający',
    hint: 'Opcjonalnie, jeśli ktoś Ci nas polecił.',
    consent:
      'Promyk może zadzwonić do mnie z ofertą, a osoba polecająca zobaczy moje imię i nazwisko oraz to, czy podpiszę umowę.',
  },
  staff: {
    referredBy: 'Z polecenia: {{name}}',
    filter: {
      submitted: 'Nowe',
      contacted: 'Po rozmowie',
      contracted: 'Z umową',
      rejected: 'Odrzucone',
    },
    action: {
      contacted: 'Po rozmowie',
      contracted: 'Umowa',
      rejected: 'Odrzuć',
      restore: 'Przywróć',
    },
    done: {
      contacted: 'Przeniesiono do „Po rozmowie”',
      contracted: 'Umowa potwierdzona',
      rejected: 'Przeniesiono do odrzuconych',
    },
    confirm: {
      title: 'Potwierdzić umowę?',
      message:
        '{{friend}} ma podpisaną umowę, więc {{referrer}} otrzyma {{points}}. Tego nie można cofnąć.',
      action: 'Potwierdź i przyznaj punkty',
    },
    emptyTitle: 'Brak poleceń',
    emptyMessage: {
      submitted: 'Gdy klient kogoś poleci, znajdziesz tu numer, pod który zadzwonić.',
      contacted: 'Tu czekają polecenia między pierwszą rozmową a decyzją.',
      contracted: 'Tu pojawią się polecenia zakończone umową.',
      rejected: 'Tu trafią odrzucone polecenia. Można je przywrócić.',
    },
  },
};

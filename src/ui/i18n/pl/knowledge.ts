export const knowledge = {
  title: 'Wiedza',
  latest: 'Warto wiedzieć',
  search: 'Szukaj w bazie wiedzy',
  kind: { article: 'Artykuły', video: 'Filmy', guide: 'Poradniki' },
  caption: { article: 'Artykuł · {{minutes}}\u00A0min', video: 'Film', guide: 'Poradnik · PDF' },
  empty: {
    article: 'Nie ma jeszcze artykułów',
    video: 'Nie ma jeszcze filmów',
    guide: 'Nie ma jeszcze poradników',
    message: 'Pojawią się tutaj, gdy tylko je opublikujemy.',
    action: 'Sprawdź ponownie',
  },
  noResults: {
    title: 'Nic nie znaleźliśmy',
    message: 'Brak wyników dla „{{search}}”. Spróbuj jednego słowa, na przykład „dotacja”.',
    action: 'Pokaż wszystko',
  },
  calculator: {
    title: 'A jak będzie u Ciebie?',
    message: 'Odpowiedz na kilka pytań i zobacz własne liczby.',
    action: {
      heat_pump: 'Dobierz pompę ciepła',
      pv: 'Dobierz fotowoltaikę',
      ac: 'Dobierz klimatyzację',
      heating: 'Zaplanuj ogrzewanie',
    },
  },
};

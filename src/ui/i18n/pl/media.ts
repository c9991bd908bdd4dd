export const media = {
  kinds: { image: 'Zdjęcie', video: 'Film' },
  share: 'Udostępnij',
  notDownloaded: 'Otwórz ten plik raz z dostępem do internetu. Potem otworzy się także offline.',
  videoFailed: 'Nie udało się odtworzyć tego filmu.',
  unreadable: {
    title: 'Nie możemy wyświetlić tego pliku',
    message: 'Udostępnij go, aby otworzyć w innej aplikacji.',
  },
};

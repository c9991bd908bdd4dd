export const validation = {
  required: 'Uzupełnij to pole.',
  choiceRequired: 'Wybierz jedną z opcji.',
  invalid: 'Sprawdź tę wartość.',
  invalidNumber: 'Wpisz liczbę, na przykład 120 lub 120,5.',
  ambiguousNumber: 'Wpisz najwyżej dwie cyfry po przecinku, bez kropki między tysiącami.',
  notInteger: 'Wpisz liczbę całkowitą.',
  invalidPhone: 'Wpisz 9-cyfrowy numer telefonu.',
  invalidEmail: 'Wpisz adres e-mail, na przykład anna@example.com.',
  tooShort: 'Wpisz co najmniej {{min}} znaków.',
  passwordTooShort: 'Użyj co najmniej {{min}} znaków.',
  tooLong: 'Użyj najwyżej {{max}} znaków.',
  outOfRange: 'Wpisz wartość od {{min}} do {{max}}.',
};

"""The test customer's data. The values are ASCII, so search columns hold them in the same form."""

FULL_NAME = "Bogumila Trzebiatowska"
EMAIL = "b.trzebiatowska@example.org"
PHONE = "731942865"
STREET = "Jarzebinowa 41"
CITY = "Pcim Dolny"
DELIVERY_ADDRESS = "Paczkowa 77, Wachock"
SERIAL_NUMBER = "SN-ZX-55012"
TEXT = "The key is under the blue pot"
FILE_NAME = "umowa-prywatna"
FRIEND_NAME = "Gerwazy Przyjacielski"
FRIEND_PHONE = "786513249"

PERSONAL_VALUES = {
    FULL_NAME,
    EMAIL,
    PHONE,
    STREET,
    CITY,
    DELIVERY_ADDRESS,
    SERIAL_NUMBER,
    TEXT,
    FILE_NAME,
    FRIEND_NAME,
    FRIEND_PHONE,
}

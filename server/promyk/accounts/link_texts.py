"""What users read in link mails and on the page that opens the app.

The mails quote nothing that a user typed, because anyone can have one sent to any address.
"""

from dataclasses import dataclass

from promyk.accounts.models import Language, LinkPurpose


@dataclass(frozen=True)
class LinkText:
    title: str
    body: str
    action_label: str
    footnote: str


LINK_MAIL_TEXTS = {
    LinkPurpose.SIGN_IN: {
        Language.PL: LinkText(
            title="Twój link do logowania",
            body="Otwórz tę wiadomość na telefonie z aplikacją Promyk i zaloguj się bez hasła. "
            "Link jest jednorazowy i ważny przez 15 minut.",
            action_label="Zaloguj się",
            footnote="To nie Twoja prośba? Zignoruj tę wiadomość i nikomu jej nie przekazuj.",
        ),
        Language.EN: LinkText(
            title="Your sign-in link",
            body="Open this message on the phone that has the Promyk app to sign in without a "
            "password. The link works once and is valid for 15 minutes.",
            action_label="Sign in",
            footnote="Didn't ask for this? Ignore this message and don't forward it to anyone.",
        ),
    },
    LinkPurpose.VERIFY_EMAIL: {
        Language.PL: LinkText(
            title="Potwierdź swój adres e-mail",
            body="Witamy w Promyku! Otwórz tę wiadomość na telefonie z aplikacją i potwierdź, że "
            "ten adres należy do Ciebie. Link jest jednorazowy i ważny przez 24 godziny.",
            action_label="Potwierdź adres",
            footnote="To nie Twoje konto? Zignoruj tę wiadomość i nikomu jej nie przekazuj.",
        ),
        Language.EN: LinkText(
            title="Confirm your email address",
            body="Welcome to Promyk! Open this message on the phone that has the app and confirm "
            "that this address is yours. The link works once and is valid for 24 hours.",
            action_label="Confirm address",
            footnote="Not your account? Ignore this message and don't forward it to anyone.",
        ),
    },
}

LINK_PAGE_TEXTS = {
    Language.PL: LinkText(
        title="Przejdź do aplikacji",
        body="Jeszcze tylko jeden krok. Resztą zajmie się aplikacja Promyk.",
        action_label="Otwórz aplikację",
        footnote="Nic się nie dzieje? Otwórz ten link na telefonie z aplikacją Promyk.",
    ),
    Language.EN: LinkText(
        title="Continue in the app",
        body="Just one more step. The Promyk app will do the rest.",
        action_label="Open the app",
        footnote="Nothing happening? Open this link on the phone that has the Promyk app.",
    ),
}

"""The words that spreadsheets use in the five languages, as `fold_text` writes them."""

import re

from anyascii import anyascii

from rondo.schemas.client_imports import ImportField


def fold_text(text: str) -> str:
    """Returns lower-case ASCII words, separated by single spaces."""
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(text).lower()))


def split_phrases(phrases: str) -> frozenset[str]:
    return frozenset(phrase.strip() for phrase in phrases.split(","))


# In order of precedence: "Credits expiry" is an expiry, and "Client e-mail" is an e-mail address.
HEADER_PHRASES = {
    ImportField.EXPIRY: split_phrases(
        "expiry, expires, expire, expiration, valid until, valid to, valid through, end date,"
        "validite, valable, echeance, date de fin, ablauf, ablaufdatum, gultig, gueltig,"
        "gultigkeit, verfall, verfallsdatum, enddatum, caducidad, caduca, vencimiento, vence,"
        "valido hasta, validez, validade, valido ate, expira, expiracao, vencimento"
    ),
    ImportField.EMAIL: split_phrases("email, mail, courriel, mailadresse, correo, correio"),
    ImportField.PHONE: split_phrases(
        "phone, mobile, cell, tel, telephone, portable, telefon, telefonnummer, handy,"
        "handynummer, mobil, mobilnummer, telefono, movil, celular, telefone, telemovel, whatsapp"
    ),
    ImportField.CREDITS: split_phrases(
        "credits, credit, balance, remaining, sessions, classes, visits, solde, seances, cours,"
        "restant, restants, guthaben, restguthaben, einheiten, stunden, kurse, creditos, saldo,"
        "clases, sesiones, bonos, aulas, sessoes, restantes"
    ),
    ImportField.FIRST_NAME: split_phrases(
        "first name, firstname, given name, forename, prenom, vorname, nombre de pila,"
        "primeiro nome, nome proprio"
    ),
    ImportField.LAST_NAME: split_phrases(
        "last name, lastname, surname, family name, nom de famille, nachname, familienname,"
        "apellido, apellidos, apelido, apelidos, sobrenome, ultimo nome"
    ),
    ImportField.NAME: split_phrases("name, fullname, nom, kundenname, nombre, nome"),
}
# Whole headers. Inside a longer header these words mean something else, as in "Client since".
NAME_HEADERS = split_phrases(
    "client, customer, member, student, membre, eleve, adherent, kunde, kundin, mitglied,"
    "teilnehmer, cliente, socio, alumno, aluno, nom et prenom, nom prenom, prenom nom,"
    "prenom et nom, vor und nachname, vorname nachname, nombre y apellidos, nome e apelido"
)
# Marks the better of two columns for one field.
PREFERRED_WORDS = split_phrases(
    "remaining, left, restant, restants, restantes, verbleibend, verbleibende, restguthaben,"
    "mobile, portable, handy, mobil, movil, telemovel"
)
# Marks a column about something else, as in "Credits used" and "Emergency phone".
EXCLUDED_WORDS = split_phrases(
    "used, purchased, bought, attended, due, owed, eur, card, emergency, id, opt, consent,"
    "product, pack name, plan, company, utilises, utilisees, achetes, achetees, urgence, produit,"
    "verbraucht, verbrauchte, genutzt, gekauft, gekaufte, notfall, produkt, usados, usadas,"
    "comprados, compradas, emergencia, producto, utilizados, utilizadas, produto"
)
TOTAL_LABELS = split_phrases("total, totals, grand total, sum, totaux, summe, gesamt, suma, soma")
UNLIMITED_WORDS = split_phrases("unlimited, illimite, unbegrenzt, ilimitado, ilimitadas")
CREDIT_UNITS = HEADER_PHRASES[ImportField.CREDITS] | split_phrases(
    "class, session, visit, seance, einheit, stunde, kurs, credito, clase, sesion, aula, sessao"
)
# What people type in a cell that has no value.
EMPTY_MARKERS = split_phrases("-, --, \u2013, \u2014, n/a, null, none, aucun, keine")

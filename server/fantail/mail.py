"""Outgoing mail."""

from flask import Flask
from flask_mail import Mail, Message

from fantail.settings import Settings

mail = Mail()


def configure_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
        MAIL_SUPPRESS_SEND=settings.mail_suppress_send,
        # SMTP debugging would print each reset code.
        MAIL_DEBUG=False,
    )
    mail.init_app(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    mail.send(Message(subject, recipients=[recipient], body=body))

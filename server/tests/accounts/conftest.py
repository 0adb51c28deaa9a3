import pytest

from fantail.mail import mail


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def document_directory(settings, tmp_path):
    settings.identity_document_directory = tmp_path / "documents"
    return settings.identity_document_directory

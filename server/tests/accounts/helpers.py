"""Requests that the account tests share."""

from io import BytesIO

from PIL import Image

from tests.factories import PASSWORD, build_purchase

NEW_PASSWORD = "a different passphrase"


def register(client, **overrides):
    body = {
        "email": "hemi@example.com",
        "password": PASSWORD,
        "name": "Hemi Walker",
        "dob": "1990-04-12",
        "mobile": "021 123 4567",
        "acceptedTerms": True,
    }
    return client.post("/auth/register", json=body | overrides)


def sign_in(client, email, password=PASSWORD, address="127.0.0.1"):
    body = {"email": email, "password": password}
    return client.post("/auth/login", json=body, environ_base={"REMOTE_ADDR": address})


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def buy_ticket(client, player, line_count=1):
    return client.post("/tickets", json=build_purchase(line_count), headers=player.build_headers())


def close_account(client, player, password=PASSWORD):
    return client.post("/me/closure", json={"password": password}, headers=player.headers)


def build_image(image_format="JPEG"):
    buffer = BytesIO()
    Image.new("RGB", (32, 20)).save(buffer, image_format)
    return buffer.getvalue()


def submit_document(client, player, content=None, filename="licence.jpg"):
    data = {"document": (BytesIO(build_image() if content is None else content), filename)}
    return client.post("/me/identity-document", data=data, headers=player.headers)

"""A local certificate chain with the extensions that Apple's library requires."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"


class CertificateChain:
    def __init__(self):
        self._keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("leaf", "intermediate", "root")
        }
        self.root_certificate = self._build_certificate("root", "root")
        self._certificates = [
            self._build_certificate("leaf", "intermediate", APPLE_LEAF_OID),
            self._build_certificate("intermediate", "root", APPLE_INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_payload(self, payload):
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self._certificates]}
        return jwt.encode(payload, jwt.Key.load(self._keys["leaf"], "ES256"), headers=headers)

    def _build_certificate(self, subject, issuer, marker_oid=None):
        is_authority = subject != "leaf"
        public_key = self._keys[subject].public_key()
        issuer_key = self._keys[issuer]
        key_usage = x509.KeyUsage(
            digital_signature=not is_authority,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        )
        issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(public_key)
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime.now(UTC) - timedelta(days=1))
            .not_valid_after(datetime.now(UTC) + timedelta(days=1))
            .add_extension(x509.BasicConstraints(is_authority, path_length=None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
            .add_extension(issuer_key_id, critical=False)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)

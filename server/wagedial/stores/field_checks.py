from wagedial.stores.verifier import PurchaseRefusedError


def require_field_value(field_name: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise PurchaseRefusedError(f"purchase field {field_name} is not {expected!r}")

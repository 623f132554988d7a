from roamlark.core.masking import MASKS, mask_text


def hide_contact_details(text: str) -> str:
    """Mask phone numbers, e-mail addresses and card numbers for a reader who has not signed in."""
    masked_text = mask_text(text)
    # `mask_text` also rewords dates and ranges, which is needless if it masked nothing.
    return masked_text if any(mask in masked_text for mask in MASKS) else text

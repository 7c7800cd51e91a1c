def format_count(count: int, singular_noun: str) -> str:
    return f"{count} {singular_noun}" if count == 1 else f"{count} {singular_noun}s"

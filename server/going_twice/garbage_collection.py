import gc

# Above the number of objects that one batch of alerts or one sync keeps alive. The default is 700.
ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collection() -> None:
    # Otherwise each full collection during a burst of alerts rescans every imported object.
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)

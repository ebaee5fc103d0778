from roads.models import MirrorErrorCode


class MirrorError(Exception):
    """A mirror run did not start, or its data was not published."""


class UnknownCountyError(MirrorError):
    pass


class MirrorAlreadyRunningError(MirrorError):
    pass


class SnapshotRejectedError(MirrorError):
    def __init__(self, code: MirrorErrorCode, detail: str) -> None:
        # Both arguments are passed on so that Celery can pickle the exception.
        super().__init__(code, detail)
        self.code = code
        self.detail = detail

    def __str__(self) -> str:
        return self.detail

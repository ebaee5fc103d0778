from typing import ClassVar, Self

from django.db import models


class LoadedSeed(models.Model):
    """A seed module that has run on this database."""

    name = models.CharField(max_length=40, primary_key=True)

    objects: ClassVar[models.Manager[Self]] = models.Manager()

    def __str__(self) -> str:
        return self.name

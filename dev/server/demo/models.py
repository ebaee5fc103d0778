from django.db import models


class LoadedSeed(models.Model):
    """A seed module that has run on this database."""

    name = models.CharField(max_length=40, primary_key=True)

    def __str__(self) -> str:
        return self.name

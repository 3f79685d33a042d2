"""Market data, stored once for all users. Prices are in the major unit of the instrument's currency."""

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models

from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS
from plainstake.market_data.interface import AssetType, EarningsTiming

SEARCH_CONFIG = "english"


class MarketState(models.Model):
    """A single row."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    trading_day = models.DateField()
    is_open = models.BooleanField()
    next_open_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return str(self.trading_day)


class Instrument(models.Model):
    symbol = models.TextField(primary_key=True)
    name = models.TextField()
    short_name = models.TextField()
    aliases = ArrayField(models.TextField(), default=list)
    asset_type = models.TextField(choices=AssetType)
    currency = models.TextField()
    price_divisor = models.PositiveSmallIntegerField(default=1, help_text="100 where the provider uses a minor unit.")

    sector = models.TextField(default="")
    industry = models.TextField(default="")
    description = models.TextField(default="")
    exchange = models.TextField(default="")
    market_cap = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    price_earnings_ratio = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    expense_ratio = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    profile_date = models.DateField(null=True, help_text="Trading day on which the profile was fetched.")
    search_vector = models.GeneratedField(
        expression=SearchVector("industry", weight="A", config=SEARCH_CONFIG)
        + SearchVector("description", weight="B", config=SEARCH_CONFIG)
        + SearchVector("name", "sector", weight="C", config=SEARCH_CONFIG),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    is_tracked = models.BooleanField(default=False, help_text="Whether the scheduled jobs refresh its data.")
    last_close = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    last_close_date = models.DateField(null=True)

    class Meta:
        indexes = [GinIndex(fields=["search_vector"], name="instrument_search_vector")]

    def __str__(self) -> str:
        return self.symbol


class LatestQuote(models.Model):
    symbol = models.TextField(primary_key=True)
    price = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    previous_close = models.DecimalField(
        max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True, help_text="Adjusted for a split."
    )
    currency = models.TextField()
    quoted_at = models.DateTimeField()
    trading_day = models.DateField()

    def __str__(self) -> str:
        return f"{self.symbol} {self.price}"


class SeriesKind(models.TextChoices):
    CLOSE = "close"
    BENCHMARK = "benchmark"
    FX_RATE = "fx_rate"
    SPLIT = "split"
    DIVIDEND = "dividend"


class SeriesYear(models.Model):
    """One calendar year of a daily series. Text reads several times faster than arrays or a row per day."""

    kind = models.TextField(choices=SeriesKind)
    key = models.TextField(help_text="A symbol or a currency.")
    year = models.PositiveSmallIntegerField()
    dates = models.TextField(help_text="Comma-separated ISO dates, ascending.")
    amounts = models.TextField(help_text="Comma-separated decimals, one for each of dates.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["kind", "key", "year"], name="unique_series_year")]

    def __str__(self) -> str:
        return f"{self.kind} {self.key} {self.year}"


class FxRate(models.Model):
    """The latest rate, in units of currency per USD. Earlier rates are in SeriesYear."""

    currency = models.TextField(primary_key=True)
    rate = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    date = models.DateField()

    def __str__(self) -> str:
        return f"{self.currency} {self.rate}"


class FundComposition(models.Model):
    symbol = models.TextField(primary_key=True)
    as_of_date = models.DateField()
    constituent_symbols = ArrayField(models.TextField())
    weights = ArrayField(models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES))

    def __str__(self) -> str:
        return self.symbol


class AnalystView(models.Model):
    symbol = models.TextField(primary_key=True)
    target_low = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    target_mean = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    target_high = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    rating = models.TextField(default="")
    analyst_count = models.PositiveIntegerField(null=True)
    source = models.TextField()
    as_of_date = models.DateField()

    def __str__(self) -> str:
        return f"{self.symbol} {self.source}"


class EarningsEvent(models.Model):
    symbol = models.TextField()
    date = models.DateField()
    timing = models.TextField(choices=EarningsTiming)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["symbol", "date"], name="unique_earnings_event")]

    def __str__(self) -> str:
        return f"{self.symbol} {self.date}"


class NewsArticle(models.Model):
    symbol = models.TextField()
    date = models.DateField()
    title = models.TextField()
    summary = models.TextField(default="")
    publisher = models.TextField()
    url = models.TextField(default="")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["symbol", "date", "title"], name="unique_news_article")]

    def __str__(self) -> str:
        return self.title

from django.db import migrations, models

# Every stored amount has ten decimals, so the pattern removes only zeros that follow the decimal point.
CONVERT_TO_TEXT = r"""
    ALTER TABLE market_data_seriesyear
        ALTER COLUMN dates TYPE text USING array_to_string(dates, ','),
        ALTER COLUMN amounts TYPE text USING regexp_replace(array_to_string(amounts, ','), '\.?0+(,|$)', '\1', 'g')
"""
CONVERT_TO_ARRAYS = """
    ALTER TABLE market_data_seriesyear
        ALTER COLUMN dates TYPE date[] USING string_to_array(dates, ',')::date[],
        ALTER COLUMN amounts TYPE numeric(28, 10)[] USING string_to_array(amounts, ',')::numeric(28, 10)[]
"""


class Migration(migrations.Migration):
    dependencies = [("market_data", "0001_initial")]

    operations = [
        migrations.RunSQL(
            CONVERT_TO_TEXT,
            CONVERT_TO_ARRAYS,
            state_operations=[
                migrations.AlterField(
                    model_name="seriesyear",
                    name="dates",
                    field=models.TextField(help_text="Comma-separated ISO dates, ascending."),
                ),
                migrations.AlterField(
                    model_name="seriesyear",
                    name="amounts",
                    field=models.TextField(help_text="Comma-separated decimals, one for each of dates."),
                ),
            ],
        ),
    ]

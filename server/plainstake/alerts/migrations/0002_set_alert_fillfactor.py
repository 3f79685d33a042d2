from django.db import migrations


class Migration(migrations.Migration):
    """Leaves room for a second version of each row in its page, so that firing an alert writes to no index."""

    dependencies = [("alerts", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE alerts_alert SET (fillfactor = 45)", reverse_sql="ALTER TABLE alerts_alert RESET (fillfactor)"
        )
    ]

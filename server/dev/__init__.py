"""Development entry points and stand-ins. Nothing in `promyk` imports this package.

Run each with `poetry -C server run python -m dev.NAME`:

    dev.database    create, migrate and fill the database, then exit
    dev.api         the API
    dev.worker      the Celery worker with beat
    dev.mail_sink   an SMTP server with an HTTP inbox

dev/settings.py lists the environment variables that they read.
"""

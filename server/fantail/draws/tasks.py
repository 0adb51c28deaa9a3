from celery import shared_task

from fantail.draws.schedule import advance_draws


@shared_task(name="draws.advance")
def advance_draws_task() -> None:
    advance_draws()

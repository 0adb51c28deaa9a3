from celery import shared_task

from fantail.wallet.top_ups import reconcile_top_ups


@shared_task(name="wallet.reconcile_top_ups")
def reconcile_top_ups_task() -> None:
    reconcile_top_ups()

from datetime import timedelta

from roamlark.core.tasks import PeriodicTask
from roamlark.stars.receipts.reading import read_due_receipts

READ_RECEIPTS_TASK = PeriodicTask(read_due_receipts, timedelta(seconds=30))
TASKS = [READ_RECEIPTS_TASK]

from roamlark.core.tasks import PeriodicTask

TASKS: list[PeriodicTask] = []

from halba.core.jobs import Job

JOBS: list[Job] = []

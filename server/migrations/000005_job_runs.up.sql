-- The latest run of each scheduled job, shared by all server processes.
CREATE TABLE job_runs (
    name       text PRIMARY KEY,
    started_at timestamptz NOT NULL,
    -- False while the job runs, and after it failed or was interrupted.
    succeeded  boolean     NOT NULL
);

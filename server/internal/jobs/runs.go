package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/robfig/cron/v3"
)

func tryLock(ctx context.Context, connection *pgx.Conn) (bool, error) {
	var hasLock bool
	err := connection.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtextextended('pricehop jobs', 0))`).Scan(&hasLock)
	if err != nil {
		return false, fmt.Errorf("take the job lock: %w", err)
	}
	return hasLock, nil
}

// isJobDue reports whether job has never run, its schedule has occurred since its
// latest run, or that run did not succeed and started at least retryDelay ago.
func isJobDue(ctx context.Context, connection *pgx.Conn, job Job, now time.Time, retryDelay time.Duration) (bool, error) {
	schedule, err := cron.ParseStandard(job.Schedule)
	if err != nil {
		return false, fmt.Errorf("parse the schedule of job %s: %w", job.Name, err)
	}
	var startedAt time.Time
	var succeeded bool
	err = connection.QueryRow(ctx, `SELECT started_at, succeeded FROM job_runs WHERE name = $1`, job.Name).
		Scan(&startedAt, &succeeded)
	if errors.Is(err, pgx.ErrNoRows) {
		return true, nil
	}
	if err != nil {
		return false, fmt.Errorf("read the latest run of job %s: %w", job.Name, err)
	}
	if !succeeded && now.Sub(startedAt) >= retryDelay {
		return true, nil
	}
	// Next returns the zero time for a schedule that never occurs, such as 30 February.
	nextRunAt := schedule.Next(startedAt.UTC())
	return !nextRunAt.IsZero() && !nextRunAt.After(now), nil
}

func saveRun(ctx context.Context, connection *pgx.Conn, name string, startedAt time.Time, succeeded bool) error {
	_, err := connection.Exec(ctx, `
		INSERT INTO job_runs (name, started_at, succeeded) VALUES ($1, $2, $3)
		ON CONFLICT (name) DO UPDATE SET started_at = excluded.started_at, succeeded = excluded.succeeded`,
		name, startedAt, succeeded)
	if err != nil {
		return fmt.Errorf("save the run of job %s: %w", name, err)
	}
	return nil
}

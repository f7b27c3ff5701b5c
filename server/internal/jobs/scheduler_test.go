package jobs

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/database/databasetest"
)

// runJobsAt runs one pass of a new scheduler, as a separate process would, at a time in RFC 3339 form.
func runJobsAt(t *testing.T, pool *pgxpool.Pool, timestamp string, jobs ...Job) {
	t.Helper()
	now, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(t, err)
	scheduler := NewScheduler(pool, jobs, slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	scheduler.getTime = func() time.Time { return now }
	require.NoError(t, scheduler.runDueJobs(t.Context(), defaultRetryDelay))
}

// newDailyJob returns a job that returns err, and the number of its runs.
func newDailyJob(name string, err error) (Job, *int) {
	runCount := 0
	return Job{Name: name, Schedule: "0 0 * * *", Run: func(context.Context) error {
		runCount++
		return err
	}}, &runCount
}

func TestJobRunsOncePerOccurrenceInUTC(t *testing.T) {
	pool := databasetest.NewPool(t)
	job, runCount := newDailyJob("daily", nil)

	runJobsAt(t, pool, "2027-01-10T12:00:00Z", job)
	runJobsAt(t, pool, "2027-01-11T00:59:00+01:00", job)
	assert.Equal(t, 1, *runCount)

	runJobsAt(t, pool, "2027-01-11T00:00:00Z", job)
	runJobsAt(t, pool, "2027-01-11T00:00:01Z", job)
	assert.Equal(t, 2, *runCount)
}

func TestMissedOccurrencesAreCaughtUpOnce(t *testing.T) {
	pool := databasetest.NewPool(t)
	job, runCount := newDailyJob("daily", nil)

	runJobsAt(t, pool, "2027-01-01T00:00:00Z", job)
	runJobsAt(t, pool, "2027-01-10T12:00:00Z", job)
	runJobsAt(t, pool, "2027-01-10T12:01:00Z", job)

	assert.Equal(t, 2, *runCount)
}

func TestFailedJobIsRetriedAfter30Minutes(t *testing.T) {
	pool := databasetest.NewPool(t)
	job, runCount := newDailyJob("failing", errors.New("download failed"))

	runJobsAt(t, pool, "2027-01-10T12:00:00Z", job)
	runJobsAt(t, pool, "2027-01-10T12:29:00Z", job)
	assert.Equal(t, 1, *runCount)

	runJobsAt(t, pool, "2027-01-10T12:30:00Z", job)
	assert.Equal(t, 2, *runCount)
}

func TestPanicInOneJobDoesNotStopTheNext(t *testing.T) {
	panicking := Job{Name: "panicking", Schedule: "0 0 * * *", Run: func(context.Context) error { panic("bug") }}
	next, runCount := newDailyJob("next", nil)

	runJobsAt(t, databasetest.NewPool(t), "2027-01-10T12:00:00Z", panicking, next)

	assert.Equal(t, 1, *runCount)
}

func TestSecondProcessRunsNothingWhileFirstIsRunning(t *testing.T) {
	pool := databasetest.NewPool(t)
	second, runCount := newDailyJob("second", nil)
	first := Job{Name: "first", Schedule: "0 0 * * *", Run: func(context.Context) error {
		runJobsAt(t, pool, "2027-01-10T12:00:00Z", second)
		return nil
	}}

	runJobsAt(t, pool, "2027-01-10T12:00:00Z", first)

	assert.Equal(t, 0, *runCount)
}

func TestNoJobRunsOnReadOnlyDatabase(t *testing.T) {
	pool := databasetest.NewPool(t)
	_, err := pool.Exec(t.Context(), "ALTER DATABASE "+pool.Config().ConnConfig.Database+" SET default_transaction_read_only = on")
	require.NoError(t, err)
	pool.Reset()
	job, runCount := newDailyJob("daily", nil)

	runJobsAt(t, pool, "2027-01-10T12:00:00Z", job)

	assert.Equal(t, 0, *runCount)
}

func TestRunCatchesUpAtStartAndEndsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	job := Job{Name: "yearly", Schedule: "0 0 1 1 *", Run: func(context.Context) error {
		cancel()
		return nil
	}}
	scheduler := NewScheduler(databasetest.NewPool(t), []Job{job}, slog.New(slog.DiscardHandler), prometheus.NewRegistry())

	assert.NoError(t, scheduler.Run(ctx))
}

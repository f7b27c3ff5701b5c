// Package jobs runs the scheduled imports, curation and retention.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"

	"pricehop/internal/database"
)

const (
	everyMinute       = "* * * * *"
	defaultRetryDelay = 30 * time.Minute
	jobTimeout        = 2 * time.Hour
)

// Job is a task that runs once per occurrence of its schedule, across all processes.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	// LogLevel is the level at which a successful run is logged.
	LogLevel slog.Level
	Run      func(context.Context) error
}

// Scheduler runs jobs one at a time, in the order of the list.
type Scheduler struct {
	pool    *pgxpool.Pool
	jobs    []Job
	logger  *slog.Logger
	runs    *prometheus.CounterVec
	getTime func() time.Time
}

// NewScheduler returns a scheduler that coordinates with other processes through pool.
func NewScheduler(pool *pgxpool.Pool, jobs []Job, logger *slog.Logger, metrics prometheus.Registerer) *Scheduler {
	runs := promauto.With(metrics).NewCounterVec(prometheus.CounterOpts{
		Name: "pricehop_job_runs_total",
		Help: "Finished runs of scheduled jobs in this process, by name and result.",
	}, []string{"name", "result"})
	return &Scheduler{pool: pool, jobs: jobs, logger: logger, runs: runs, getTime: time.Now}
}

// Run catches up on missed and failed jobs, and then runs the due jobs every minute until ctx ends.
func (s *Scheduler) Run(ctx context.Context) error {
	runPass := func(retryDelay time.Duration) {
		if err := s.runDueJobs(ctx, retryDelay); err != nil && ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "job scheduling failed", "error", err)
		}
	}
	// A restart often follows a fix to the configuration, so failed jobs are retried at once.
	runPass(0)

	// One entry for all jobs keeps their order when several are due at the same minute.
	timer := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	if _, err := timer.AddFunc(everyMinute, func() { runPass(defaultRetryDelay) }); err != nil {
		return fmt.Errorf("schedule jobs: %w", err)
	}
	timer.Start()
	<-ctx.Done()
	<-timer.Stop().Done()
	return nil
}

// runDueJobs does nothing on a standby, or while another process is running jobs.
func (s *Scheduler) runDueJobs(ctx context.Context, retryDelay time.Duration) error {
	isReadOnly, err := database.IsReadOnly(ctx, s.pool)
	if err != nil || isReadOnly {
		return err
	}
	// The lock belongs to this connection, so PostgreSQL also releases it when the process dies.
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("open the job lock connection: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	hasLock, err := tryLock(ctx, connection)
	if err != nil || !hasLock {
		return err
	}

	for _, job := range s.jobs {
		if err := s.runJobIfDue(ctx, connection, job, retryDelay); err != nil {
			return err
		}
	}
	return nil
}

func (s *Scheduler) runJobIfDue(ctx context.Context, connection *pgx.Conn, job Job, retryDelay time.Duration) error {
	now := s.getTime()
	isDue, err := isJobDue(ctx, connection, job, now, retryDelay)
	if err != nil || !isDue {
		return err
	}
	// Recording the start first delays the retry of a job that kills its process.
	if err := saveRun(ctx, connection, job.Name, now, false); err != nil {
		return err
	}
	if err := runWithTimeout(ctx, job); err != nil {
		s.runs.WithLabelValues(job.Name, "failure").Inc()
		s.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		return nil
	}
	s.runs.WithLabelValues(job.Name, "success").Inc()
	s.logger.Log(ctx, job.LogLevel, "job succeeded", "job", job.Name, "duration_ms", s.getTime().Sub(now).Milliseconds())
	return saveRun(ctx, connection, job.Name, now, true)
}

// runWithTimeout turns a panic into an error, so that one feed cannot stop the API.
func runWithTimeout(ctx context.Context, job Job) (err error) {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return job.Run(ctx)
}

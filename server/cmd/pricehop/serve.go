package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"os"
	"runtime/debug"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"pricehop/internal/catalog"
	"pricehop/internal/database"
	"pricehop/internal/httpapi"
	"pricehop/internal/jobs"
)

// The API's live heap is a few MB, so at Go's default of 100 the collector runs every few requests.
const defaultGCPercent = 400

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API, and run the scheduled jobs",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	ctx := command.Context()
	app, err := openApplication(ctx)
	if err != nil {
		return err
	}
	defer app.Close()
	if err := app.syncStores(ctx); err != nil {
		return err
	}

	metrics := prometheus.NewRegistry()
	metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		jobs.NewFreshnessCollector(app.pool),
	)
	apiHandler, err := httpapi.NewHandler(httpapi.Options{
		Pool: app.pool, Config: app.config, HTTP: app.environment.HTTP, Logger: app.logger, Metrics: metrics,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.serveHTTP(ctx, "HTTP_ADDR", app.environment.HTTPAddress, apiHandler) })
	if address := app.environment.MetricsAddress; address != "" {
		group.Go(func() error { return app.serveHTTP(ctx, "METRICS_ADDR", address, newMetricsHandler(metrics)) })
	}
	if app.environment.JobsEnabled {
		group.Go(func() error { return app.runJobs(ctx, metrics) })
	}
	return group.Wait()
}

// syncStores writes the configured stores only when this process is going to import for them.
func (a *application) syncStores(ctx context.Context) error {
	if !a.environment.JobsEnabled {
		return nil
	}
	isReadOnly, err := database.IsReadOnly(ctx, a.pool)
	if err != nil {
		return err
	}
	if isReadOnly {
		a.logger.InfoContext(ctx, "jobs are paused while the database is read-only")
		return nil
	}
	return catalog.SyncStores(ctx, a.pool, a.config)
}

func (a *application) serveHTTP(ctx context.Context, variableName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variableName, err)
	}
	a.logger.InfoContext(ctx, "listening", "variable", variableName, "address", listener.Addr().String())
	return httpapi.Serve(ctx, listener, handler)
}

// runJobs opens a second pool, so that a long import takes no connection from the API.
func (a *application) runJobs(ctx context.Context, metrics prometheus.Registerer) error {
	pool, err := database.Connect(ctx, a.environment.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return jobs.NewScheduler(pool, jobs.ListJobs(pool, a.config, a.logger), a.logger, metrics).Run(ctx)
}

func newMetricsHandler(metrics prometheus.Gatherer) http.Handler {
	mux := http.NewServeMux()
	// The other metrics are needed most while the database is unreachable.
	mux.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}

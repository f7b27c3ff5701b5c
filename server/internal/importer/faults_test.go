package importer_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/config"
	"pricehop/internal/download"
	"pricehop/internal/importer"
)

func (f fixture) startServer(handler http.HandlerFunc) string {
	server := httptest.NewServer(handler)
	f.t.Cleanup(server.Close)
	return server.URL + "/SECRET/feed.csv"
}

// startImport imports in the background. The download blocks until release is closed.
func (f fixture) startImport(ctx context.Context, store config.Store, release <-chan struct{}, rows ...string) <-chan error {
	source := f.startServer(func(writer http.ResponseWriter, request *http.Request) {
		select {
		case <-release:
			_, _ = io.WriteString(writer, buildFeed(rows...))
		case <-request.Context().Done():
		}
	})
	result := make(chan error, 1)
	go func() {
		_, err := importer.ImportFeed(ctx, f.Pool, store, importer.Options{Source: source})
		result <- err
	}()
	return result
}

// waitForSession returns the process id of a session that matches a condition on pg_stat_activity.
func (f fixture) waitForSession(condition string) string {
	f.t.Helper()
	var processIDs []string
	require.Eventually(f.t, func() bool {
		processIDs = f.queryText(`SELECT pid::text FROM pg_stat_activity WHERE datname = current_database() AND ` + condition)
		return len(processIDs) > 0
	}, time.Minute, 10*time.Millisecond)
	return processIDs[0]
}

const isStaging = `query ILIKE 'copy%'`

func TestSecondImportOfAStoreWaitsAndAppliesLast(t *testing.T) {
	f := newFixture(t)
	release := make(chan struct{})
	first := f.startImport(t.Context(), germany, release, kettle)
	f.waitForSession(isStaging)
	second := f.startImport(t.Context(), germany, release, "a,4006381333931,Kettle,18.00,in_stock")
	f.waitForSession(`wait_event = 'advisory'`)

	close(release)

	require.NoError(t, <-first)
	require.NoError(t, <-second)
	assert.Equal(t, []string{"2000", "1800"}, f.listKettlePrices())
}

func TestStalledDownloadDoesNotBlockAnotherStore(t *testing.T) {
	f := newFixture(t)
	release := make(chan struct{})
	stalled := f.startImport(t.Context(), germany, release, kettle)
	f.waitForSession(isStaging)

	f.importRows(france, kettle)

	assert.Equal(t, []string{"fr Kettle 2000"}, f.listOffers())
	close(release)
	require.NoError(t, <-stalled)
}

func TestCancelledImportIsRecordedAsFailed(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	result := f.startImport(ctx, germany, nil, kettle)
	f.waitForSession(isStaging)

	cancel()

	require.ErrorIs(t, <-result, context.Canceled)
	assert.Contains(t, f.getGermanStatus().Error, "context canceled")
}

func TestImportKilledAfterWritingOffersChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	blocker, err := f.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer blocker.Rollback(t.Context())
	_, err = blocker.Exec(t.Context(), `LOCK TABLE search_index_queue`)
	require.NoError(t, err)
	release := make(chan struct{})
	close(release)
	result := f.startImport(t.Context(), germany, release, "a,4006381333931,Kettle,18.00,in_stock", toaster)

	f.Execute(`SELECT pg_terminate_backend(` + f.waitForSession(`wait_event = 'relation'`) + `)`)

	require.Error(t, <-result)
	assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
	assert.Equal(t, []string{"2000"}, f.listKettlePrices())
}

// writeTruncatedFeed sends more rows than the reader buffers, so some are staged before the body ends.
func writeTruncatedFeed(writer http.ResponseWriter) {
	writer.Header().Set("Content-Length", "99999999")
	_, _ = io.WriteString(writer, buildFeed(slices.Repeat([]string{toaster}, 50_000)...))
}

func TestRetriedDownloadDiscardsTheRowsOfTheInterruptedOne(t *testing.T) {
	f := newFixture(t)
	var requestCount atomic.Int32
	source := f.startServer(func(writer http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 1 {
			writeTruncatedFeed(writer)
			return
		}
		_, _ = io.WriteString(writer, buildFeed(kettle))
	})

	_, err := importer.ImportFeed(t.Context(), f.Pool, germany, importer.Options{Source: source})

	require.NoError(t, err)
	assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
}

func TestDownloadThatEndsEarlyChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	source := f.startServer(func(writer http.ResponseWriter, _ *http.Request) {
		writeTruncatedFeed(writer)
	})

	_, err := importer.ImportFeed(t.Context(), f.Pool, germany, importer.Options{Source: source, ConfirmLargeChange: true})

	require.ErrorIs(t, err, download.ErrTruncated)
	assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
}

func TestErrorPageThatQuotesTheKeyReachesNoErrorOrStatus(t *testing.T) {
	f := newFixture(t)
	source := f.startServer(func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, "Unknown key in "+request.URL.Path)
	})

	_, err := importer.ImportFeed(t.Context(), f.Pool, germany, importer.Options{Source: source})

	require.Error(t, err)
	assert.NotContains(t, err.Error()+f.getGermanStatus().Error, "SECRET")
}

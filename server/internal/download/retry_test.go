package download_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/download"
)

// countAttempts reads a source that always fails.
func countAttempts(t *testing.T, source string, limits download.Limits) int {
	t.Helper()
	attemptCount := 0
	err := download.RetryInterrupted(t.Context(), limits, func() error {
		attemptCount++
		_, err := readSource(t.Context(), source, limits)
		return err
	})
	assert.Error(t, err)
	return attemptCount
}

func TestRetryInterruptedMakesFourAttemptsWhenTheBodyEndsEarly(t *testing.T) {
	source := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "100")
		_, _ = io.WriteString(writer, "rows")
	})

	assert.Equal(t, 4, countAttempts(t, source, testLimits))
}

func TestRetryInterruptedMakesOneAttemptAfterTheTotalTimeout(t *testing.T) {
	limits := testLimits
	limits.TotalTimeout = 50 * time.Millisecond

	assert.Equal(t, 1, countAttempts(t, startStallingServer(t), limits))
}

func TestRetryInterruptedMakesOneAttemptForACompleteDownloadOfATruncatedFile(t *testing.T) {
	content := compress(t, []byte("rows"))
	source := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = writer.Write(content[:len(content)-4])
	})

	assert.Equal(t, 1, countAttempts(t, source, testLimits))
}

package download_test

import (
	"bytes"
	"compress/gzip"
	"context"
	"io"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/download"
)

var testLimits = download.Limits{
	MaxBytes:     1 << 30,
	StallTimeout: time.Minute,
	TotalTimeout: time.Minute,
	RetryDelay:   time.Millisecond,
}

func readSource(ctx context.Context, source string, limits download.Limits) (string, error) {
	stream, err := download.Open(ctx, source, limits)
	if err != nil {
		return "", err
	}
	defer stream.Close()
	content, err := io.ReadAll(stream)
	return string(content), err
}

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "feed")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func compress(t *testing.T, content []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

func TestOpenDecompressesGzipWhateverTheFileName(t *testing.T) {
	content, err := readSource(t.Context(), writeFile(t, compress(t, []byte("rows"))), testLimits)

	require.NoError(t, err)
	assert.Equal(t, "rows", content)
}

func TestOpenFailsOnGzipTruncatedAtAnyByte(t *testing.T) {
	compressed := compress(t, []byte("rows"))
	for length := 2; length < len(compressed); length++ {
		_, err := readSource(t.Context(), writeFile(t, compressed[:length]), testLimits)
		assert.ErrorIs(t, err, download.ErrTruncated, length)
	}
}

func TestOpenRefusesAGzipBomb(t *testing.T) {
	_, err := readSource(t.Context(), writeFile(t, compress(t, make([]byte, 64<<20))), testLimits)

	assert.EqualError(t, err, "content exceeds the size limit: gzip data expands more than 200 times")
}

func TestOpenRefusesContentOverMaxBytes(t *testing.T) {
	limits := testLimits
	limits.MaxBytes = 3

	_, err := readSource(t.Context(), writeFile(t, []byte("rows")), limits)

	assert.EqualError(t, err, "content exceeds the size limit of 3 bytes")
}

func TestOpenStopsReadingAFileWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := readSource(ctx, writeFile(t, []byte("rows")), testLimits)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestErrorsOmitAMalformedSource(t *testing.T) {
	for _, source := range []string{"shop.example/SECRET/feed", "ftp://localhost/SECRET", "http://localhost:port/SECRET"} {
		_, err := readSource(t.Context(), source, testLimits)
		require.Error(t, err)
		assert.NotContains(t, err.Error(), "SECRET")
	}
}

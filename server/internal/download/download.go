// Package download opens a path or an http(s) URL as a bounded, decompressed stream.
//
// A source can contain a key, so no error of this package includes it.
package download

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"strings"
	"time"
)

// Limits bounds the size and duration of one download.
type Limits struct {
	// MaxBytes bounds the content after decompression.
	MaxBytes int64
	// StallTimeout bounds the wait for the response headers, and for each read of the body.
	StallTimeout time.Duration
	// TotalTimeout bounds one call of Open, with its repeated requests and the body.
	TotalTimeout time.Duration
	// RetryDelay precedes the first retry, and doubles for each later one.
	RetryDelay time.Duration
}

// Open returns the content of source, decompressed if it is gzip. Reading fails
// when the content ends early or exceeds limits. The caller closes the stream.
func Open(ctx context.Context, source string, limits Limits) (io.ReadCloser, error) {
	raw, err := openRaw(ctx, source, limits)
	if err != nil {
		return nil, err
	}
	content, err := newContentReader(raw, limits.MaxBytes)
	if err != nil {
		return nil, errors.Join(err, raw.Close())
	}
	return content, nil
}

func openRaw(ctx context.Context, source string, limits Limits) (io.ReadCloser, error) {
	scheme, _, isURL := strings.Cut(source, "://")
	if !isURL {
		return openFile(ctx, source)
	}
	if !strings.EqualFold(scheme, "http") && !strings.EqualFold(scheme, "https") {
		return nil, errors.New("source must be a path, or an http or https URL")
	}
	return openURL(ctx, source, limits)
}

func openFile(ctx context.Context, path string) (io.ReadCloser, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open source file: %w", removePath(err))
	}
	return cancellableFile{ReadCloser: file, ctx: ctx}, nil
}

// cancellableFile stops reading when ctx ends, as a response body does.
type cancellableFile struct {
	io.ReadCloser
	ctx context.Context
}

func (f cancellableFile) Read(buffer []byte) (int, error) {
	if err := f.ctx.Err(); err != nil {
		return 0, err
	}
	return f.ReadCloser.Read(buffer)
}

func removePath(err error) error {
	if pathErr, ok := errors.AsType[*fs.PathError](err); ok {
		return pathErr.Err
	}
	return err
}

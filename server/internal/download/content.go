package download

import (
	"bufio"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
)

const (
	// Product feeds compress by a factor of 5 to 30; a gzip bomb by about 1,000.
	maxExpansionRatio = 200
	// expansionAllowance exempts small content from maxExpansionRatio.
	expansionAllowance = 8 << 20
	// A .gz file can arrive with Content-Encoding: gzip on top.
	maxGzipLayers = 2
	gzipMagic     = "\x1f\x8b"
	bufferSize    = 64 << 10
)

// Errors returned while reading a stream.
var (
	ErrTooLarge  = errors.New("content exceeds the size limit")
	ErrTruncated = errors.New("content is truncated: the file or download ends early")
)

// contentReader decompresses a stream and enforces the size limits.
type contentReader struct {
	io.Closer
	raw      *countingReader
	content  *countingReader
	maxBytes int64
}

func newContentReader(stream io.ReadCloser, maxBytes int64) (*contentReader, error) {
	raw := &countingReader{reader: stream}
	content := bufio.NewReaderSize(raw, bufferSize)
	for range maxGzipLayers {
		magic, err := content.Peek(len(gzipMagic))
		if err != nil && !errors.Is(err, io.EOF) {
			return nil, describeReadError(err)
		}
		if string(magic) != gzipMagic {
			break
		}
		decompressed, err := gzip.NewReader(content)
		if err != nil {
			return nil, describeReadError(err)
		}
		content = bufio.NewReaderSize(decompressed, bufferSize)
	}
	return &contentReader{Closer: stream, raw: raw, content: &countingReader{reader: content}, maxBytes: maxBytes}, nil
}

func (r *contentReader) Read(buffer []byte) (int, error) {
	count, err := r.content.Read(buffer)
	switch {
	case r.content.byteCount > r.maxBytes:
		return 0, fmt.Errorf("%w of %d bytes", ErrTooLarge, r.maxBytes)
	case r.content.byteCount > expansionAllowance+maxExpansionRatio*r.raw.byteCount:
		return 0, fmt.Errorf("%w: gzip data expands more than %d times", ErrTooLarge, maxExpansionRatio)
	case err == nil || errors.Is(err, io.EOF):
		return count, err
	default:
		return count, describeReadError(err)
	}
}

func describeReadError(err error) error {
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return ErrTruncated
	}
	return fmt.Errorf("read source: %w", removePath(err))
}

// countingReader counts bytes, and repeats its first error so that a buffered
// reader above it cannot mistake a failed stream for a complete one.
type countingReader struct {
	reader    io.Reader
	byteCount int64
	err       error
}

func (r *countingReader) Read(buffer []byte) (int, error) {
	if r.err != nil {
		return 0, r.err
	}
	var count int
	count, r.err = r.reader.Read(buffer)
	r.byteCount += int64(count)
	return count, r.err
}

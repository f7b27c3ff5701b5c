// Package feed streams a product feed (CSV, TSV, RSS or Atom) as validated offers.
package feed

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"pricehop/internal/config"
)

const (
	// maxRecordBytes bounds one row or XML item, and with it the memory of a Reader.
	maxRecordBytes = 1 << 20
	// maxFieldBytes bounds each value that is imported.
	maxFieldBytes = 4096
)

// Errors that make a whole feed unusable.
var (
	ErrEmpty          = errors.New("the feed is empty")
	ErrTruncated      = errors.New("the feed is truncated")
	ErrRecordTooLarge = fmt.Errorf("a row or item exceeds the limit of %d bytes", maxRecordBytes)
	ErrInvalidUTF8    = errors.New("invalid UTF-8: set feed.encoding to the feed's encoding, such as windows-1252")
)

// recordReader is implemented once for each feed format.
type recordReader interface {
	// readRecord fills the empty target, or returns io.EOF after the last record.
	readRecord(target *record) error
}

// Reader reads the offers of one feed.
type Reader struct {
	records   recordReader
	record    record
	converter converter
	summary   Summary
}

// NewReader reads the start of input, which is store's feed, and selects the format from it.
func NewReader(input io.Reader, store config.Store) (*Reader, error) {
	records, err := newRecordReader(input, store.Feed)
	if err != nil {
		return nil, err
	}
	reader := &Reader{records: records, summary: Summary{Skipped: Tallies{}, Warnings: Tallies{}}}
	reader.converter = newConverter(store, reader.summary.Warnings)
	return reader, nil
}

// ReadOffer returns the next valid offer, or io.EOF after the last one. It
// counts invalid rows in the summary. Any other error invalidates the whole feed.
func (r *Reader) ReadOffer() (Offer, error) {
	for {
		r.record = record{}
		if err := r.records.readRecord(&r.record); err != nil {
			return Offer{}, err
		}
		r.summary.RowCount++
		offer, reason := r.converter.convertRecord(&r.record)
		if reason == "" {
			return offer, nil
		}
		r.summary.Skipped.add(reason, r.record.line)
	}
}

// GetSummary returns the counts of the rows read so far.
func (r *Reader) GetSummary() Summary {
	return r.summary
}

func newRecordReader(input io.Reader, settings config.Feed) (recordReader, error) {
	bindings, err := buildBindings(settings.ColumnMapping)
	if err != nil {
		return nil, err
	}
	decoded, err := decodeText(input, settings.Encoding)
	if err != nil {
		return nil, err
	}
	start, err := decoded.Peek(decoded.Size())
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	if bytes.HasPrefix(bytes.TrimSpace(start), []byte("<")) {
		return newXMLReader(decoded, bindings, settings.Encoding != "")
	}
	return newTextReader(decoded, bindings, settings.ColumnMapping)
}

// decodeText applies the byte order mark, or else the encoding that label names.
func decodeText(input io.Reader, label string) (*bufio.Reader, error) {
	var decoder transform.Transformer = transform.Nop
	if label != "" {
		configured, err := htmlindex.Get(label)
		if err != nil {
			return nil, fmt.Errorf("feed.encoding %q: %w", label, err)
		}
		decoder = configured.NewDecoder()
	}
	return bufio.NewReader(transform.NewReader(input, unicode.BOMOverride(decoder))), nil
}

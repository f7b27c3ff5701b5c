package feed

import (
	"fmt"
	"io"
	"slices"
	"strings"
)

// maxHeaderLines is the number of non-blank lines that are searched for the header.
const maxHeaderLines = 20

// textReader reads a feed of delimited text.
type textReader struct {
	window textWindow
	header header
	fields []string
}

func newTextReader(input io.Reader, bindings bindingsByName, columnMapping map[string]string) (*textReader, error) {
	reader := &textReader{window: newTextWindow(input)}
	if err := reader.readHeader(bindings); err != nil {
		return nil, err
	}
	if err := reader.header.validate(columnMapping); err != nil {
		return nil, err
	}
	if reader.hasTrailingDelimiters() {
		reader.header.names = append(reader.header.names, "")
	}
	return reader, nil
}

// readHeader stops at the first line with all required columns. Without one, it
// keeps the closest line, so that the error names the columns that are missing.
func (r *textReader) readHeader(bindings bindingsByName) error {
	if err := r.window.fill(); err != nil {
		return err
	}
	terminator := findTerminator(r.window.text)
	var candidates []header
	for len(candidates) < maxHeaderLines && r.window.text != "" {
		line := r.window.text[:findEnd(r.window.text, terminator)]
		if err := r.window.advance(len(line), terminator); err != nil {
			return err
		}
		if hasText(line) {
			r.header = parseHeader(line, terminator, bindings)
			if len(r.header.listMissingFields()) == 0 {
				return nil
			}
			candidates = append(candidates, r.header)
		}
		if err := r.window.fill(); err != nil {
			return err
		}
	}
	if len(candidates) == 0 {
		return ErrEmpty
	}
	r.header = slices.MaxFunc(candidates, compareHeaders)
	return nil
}

// hasTrailingDelimiters reports whether the first rows all end with a delimiter
// that the header lacks. With commas, an unquoted "19,99" would look the same.
func (r *textReader) hasTrailingDelimiters() bool {
	const sampleSize = 20
	format, columnCount := r.header.dialect, len(r.header.names)
	text := r.window.text
	for range sampleSize {
		next := format.splitRow(text, nil)
		isTrailing := len(next.fields) == columnCount+1 && !hasText(next.fields[columnCount])
		if !isTrailing && slices.ContainsFunc(next.fields, hasText) {
			return false
		}
		text = strings.TrimPrefix(text[next.length:], format.terminator)
	}
	return format.delimiter != ","
}

func (r *textReader) readRecord(target *record) error {
	for {
		target.line = r.window.line
		if err := r.readFields(); err != nil {
			return err
		}
		if slices.ContainsFunc(r.fields, hasText) {
			break
		}
	}
	if !r.header.acceptsFieldCount(len(r.fields)) {
		target.defect = ReasonFieldCount
		return nil
	}
	for _, source := range r.header.columns {
		if source.index < len(r.fields) {
			target.addValue(source.binding, r.fields[source.index])
		}
	}
	return nil
}

func (r *textReader) readFields() error {
	if err := r.window.fill(); err != nil {
		return err
	}
	text, format := r.window.text, r.header.dialect
	if text == "" {
		return io.EOF
	}
	next := format.splitRow(text, r.fields)
	if r.joinsProductRows(text[:next.length]) {
		next = format.splitLine(text)
	}
	if r.isTruncated(next) {
		return fmt.Errorf("%w: the row at line %d is incomplete", ErrTruncated, r.window.line)
	}
	r.fields = next.fields
	return r.window.advance(next.length, format.terminator)
}

// joinsProductRows detects a stray opening quote that happens to pair with a
// quote on a later row, which would give one product the price of another.
func (r *textReader) joinsProductRows(text string) bool {
	format := r.header.dialect
	if !strings.Contains(text, format.terminator) {
		return false
	}
	rowCount := 0
	for line := range strings.SplitSeq(text, format.terminator) {
		if r.header.hasLink(format.splitLine(line).fields) {
			rowCount++
		}
	}
	return rowCount > 1
}

// isTruncated reports whether the input ends inside next.
func (r *textReader) isTruncated(next row) bool {
	if !r.window.isLast || !slices.ContainsFunc(next.fields, hasText) {
		return false
	}
	lacksFields := len(next.fields) < len(r.header.names)
	if next.length == len(r.window.text) {
		return lacksFields || next.hasOpenQuote
	}
	return lacksFields && next.hasOpenQuote
}

func hasText(text string) bool {
	return cleanText(text) != ""
}

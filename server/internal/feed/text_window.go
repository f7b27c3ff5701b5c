package feed

import (
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/transform"
)

// textWindow is a sliding view of the input that always holds a whole row, so
// the tokenizer can look ahead without buffering of its own.
type textWindow struct {
	input io.Reader
	text  string
	// line is the line number of the start of text.
	line int
	// isLast is true when text reaches the end of the input.
	isLast bool
}

func newTextWindow(input io.Reader) textWindow {
	return textWindow{input: transform.NewReader(input, encoding.UTF8Validator), line: 1}
}

// fill extends text to more than maxRecordBytes, or to the end of the input.
func (w *textWindow) fill() error {
	if w.isLast || len(w.text) > maxRecordBytes {
		return nil
	}
	const readBytes = 2 * maxRecordBytes
	var builder strings.Builder
	builder.Grow(len(w.text) + readBytes)
	builder.WriteString(w.text)
	_, err := io.CopyN(&builder, w.input, readBytes)
	w.text = builder.String()
	w.isLast = errors.Is(err, io.EOF)
	switch {
	case err == nil || w.isLast:
		return nil
	case errors.Is(err, encoding.ErrInvalidUTF8):
		return fmt.Errorf("line %d: %w", w.line+strings.Count(w.text, "\n"), ErrInvalidUTF8)
	default:
		return err
	}
}

// advance consumes a row of length bytes and the terminator after it.
func (w *textWindow) advance(length int, terminator string) error {
	if length > maxRecordBytes {
		return fmt.Errorf("line %d: %w", w.line, ErrRecordTooLarge)
	}
	w.line += strings.Count(w.text[:length], terminator) + 1
	w.text = w.text[min(length+len(terminator), len(w.text)):]
	return nil
}

package feed

import (
	"bufio"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/net/html/charset"
)

// xmlReader reads the items of an RSS feed, or the entries of an Atom feed.
type xmlReader struct {
	input    *xmlInput
	decoder  *xml.Decoder
	bindings bindingsByName
	// baseNamespace is that of the root element: empty for RSS.
	baseNamespace string
}

// newXMLReader ignores the declared encoding when isDecoded is true.
func newXMLReader(input *bufio.Reader, bindings bindingsByName, isDecoded bool) (*xmlReader, error) {
	reader := &xmlReader{input: &xmlInput{input: input}, bindings: bindings}
	reader.decoder = xml.NewDecoder(reader.input)
	// Feeds contain bare ampersands in links, and HTML entities in titles.
	reader.decoder.Strict = false
	reader.decoder.Entity = xml.HTMLEntity
	reader.decoder.CharsetReader = func(label string, input io.Reader) (io.Reader, error) {
		// The byte order mark of UTF-16 has selected the decoder already.
		if isDecoded || strings.HasPrefix(strings.ToLower(label), "utf-16") {
			return input, nil
		}
		return charset.NewReaderLabel(label, input)
	}

	root, err := reader.readStartElement()
	if errors.Is(err, io.EOF) {
		return nil, ErrEmpty
	}
	if err != nil {
		return nil, reader.describeError(err)
	}
	if root.Name.Local != "rss" && root.Name.Local != "feed" {
		return nil, errors.New("the root element is neither <rss> nor <feed>: the source may be an HTML error page")
	}
	reader.baseNamespace = root.Name.Space
	return reader, nil
}

func (r *xmlReader) readRecord(target *record) error {
	r.input.recordBytes = 0
	for {
		start, err := r.readStartElement()
		if err != nil {
			return r.describeError(err)
		}
		if isItem(start.Name) {
			target.line, _ = r.decoder.InputPos()
			return r.describeError(r.readItem(target))
		}
	}
}

func (r *xmlReader) readStartElement() (xml.StartElement, error) {
	for {
		token, err := r.decoder.Token()
		if err != nil {
			return xml.StartElement{}, err
		}
		if start, isStart := token.(xml.StartElement); isStart {
			return start, nil
		}
	}
}

func isItem(name xml.Name) bool {
	return name.Local == "item" || name.Local == "entry"
}

// describeError returns nil and io.EOF unchanged.
func (r *xmlReader) describeError(err error) error {
	line, _ := r.decoder.InputPos()
	syntaxErr, isSyntax := errors.AsType[*xml.SyntaxError](err)
	switch {
	case isSyntax && strings.HasPrefix(syntaxErr.Msg, "unexpected EOF"):
		return fmt.Errorf("%w: the XML ends at line %d inside an element", ErrTruncated, line)
	case isSyntax && syntaxErr.Msg == "invalid UTF-8":
		return fmt.Errorf("line %d: %w", line, ErrInvalidUTF8)
	case errors.Is(err, ErrRecordTooLarge):
		return fmt.Errorf("line %d: %w", line, err)
	default:
		return err
	}
}
